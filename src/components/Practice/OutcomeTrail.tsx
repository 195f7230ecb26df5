import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Outcome } from '../../../core/records/attempt';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { OUTCOME_LOOKS } from '../OutcomeBadge';
import { WrapRow } from '../WrapRow';

const MOST_MARKS = 5;

/** A question's latest results, with the last at the end. */
export function OutcomeTrail({
  outcomes,
}: {
  outcomes: readonly Outcome[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <WrapRow>
      <AppText variant="caption" tone="quiet">
        {t('practice.attention.history')}
      </AppText>
      {outcomes.slice(-MOST_MARKS).map((outcome, turn) => (
        <View
          key={turn}
          accessible
          role="img"
          aria-label={t(`question.outcome.${outcome}`)}
        >
          <IconDisc size={28} {...OUTCOME_LOOKS[outcome]} />
        </View>
      ))}
    </WrapRow>
  );
}
