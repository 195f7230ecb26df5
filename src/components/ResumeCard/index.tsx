import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttemptTitle } from '../../hooks/useAttemptTitle';
import { useSitting } from '../../hooks/useSitting';
import type { SignedInNavigation } from '../../navigation/routes';
import { paletteStyles } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { AnsweredBar } from '../Exam/AnsweredBar';
import { SittingTimer } from '../Exam/SittingTimer';
import { WrapRow } from '../WrapRow';

/** A running simulation or practice, and the way back into it. */
export function ResumeCard({
  attemptId,
}: {
  attemptId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation<SignedInNavigation>();
  const titleOf = useAttemptTitle();
  const attempt = useSitting(attemptId, whole => whole);
  if (!attempt) return null;
  return (
    <Card style={styles.card}>
      <WrapRow justify="space-between">
        <View style={styles.names}>
          <AppText variant="captionStrong" tone="accentText">
            {t(`sitting.${attempt.kind}.running`)}
          </AppText>
          <AppText header variant="subheading">
            {titleOf(attempt)}
          </AppText>
        </View>
        <SittingTimer attempt={attempt} />
      </WrapRow>
      <AnsweredBar attemptId={attemptId} />
      <Button
        label={t('sitting.resume')}
        variant="accent"
        icon={Play}
        onPress={() => navigation.navigate('Sitting', { attemptId })}
      />
    </Card>
  );
}

const useStyles = paletteStyles(palette => ({
  card: { borderWidth: 2, borderColor: palette.accent },
  names: { flexShrink: 1 },
}));
