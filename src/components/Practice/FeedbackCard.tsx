import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { feedbackSchema, type Feedback } from '../../../core/records/attempt';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Segmented } from '../Segmented';

interface FeedbackCardProps {
  value: Feedback;
  onChange: (feedback: Feedback) => void;
}

export const FeedbackCard = memo(function FeedbackCard(
  props: FeedbackCardProps,
): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'practice.feedback',
  });
  return (
    <Card>
      <AppText variant="bodyStrong">{t('label')}</AppText>
      <Segmented
        label={t('label')}
        options={feedbackSchema.options.map(value => ({
          value,
          label: t(value),
        }))}
        {...props}
      />
    </Card>
  );
});
