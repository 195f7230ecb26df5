import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { currentAverage } from '../../../core/analysis/history';
import { FULL_PAPER_QUESTIONS } from '../../../core/examFormat';
import { scoreText } from '../../../core/scoring';
import { useHistory } from '../../hooks/queries/useAttempts';
import type { GoalForm } from '../../hooks/useGoalForm';
import { space } from '../../theme';
import { Card } from '../Card';
import { FormTextField } from '../FormTextField';
import { PlaceField } from './PlaceField';
import { SpecializationField } from './SpecializationField';

interface GoalFieldsProps {
  form: GoalForm;
  onSubmit: () => void;
}

export function GoalFields({ form, onSubmit }: GoalFieldsProps): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'goals.targetScore',
  });
  const average = currentAverage(useHistory().history);
  const location = useRef<TextInput>(null);
  const target = useRef<TextInput>(null);
  const max = FULL_PAPER_QUESTIONS;
  return (
    <Card style={styles.fields}>
      <SpecializationField form={form} />
      <PlaceField form={form} name="city" next={location} />
      <PlaceField ref={location} form={form} name="location" next={target} />
      <FormTextField
        ref={target}
        control={form.control}
        name="targetScore"
        label={t('label')}
        hint={
          average === null
            ? t('hint', { max })
            : t('hintWithAverage', { max, average: scoreText(average) })
        }
        errorText={({ type }) =>
          type === 'invalid_format'
            ? t('formatError')
            : t('rangeError', { max })
        }
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.md },
});
