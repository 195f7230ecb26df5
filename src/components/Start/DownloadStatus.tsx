import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StartStep } from '../../store/examStart';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InlineMessage } from '../InlineMessage';
import { Meter } from '../Meter';

/** How much of an unlocked paper is on the phone. */
export function DownloadStatus({ step }: { step: StartStep }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'start.download' });
  const { saved, total } =
    'images' in step ? step.images : { saved: 0, total: 0 };
  const missing = { count: total - saved };
  const isReady = step.name === 'ready';

  if (step.name === 'questionsFailed')
    return <InlineMessage text={t('questionsFailed')} />;
  if (step.name === 'imagesFailed')
    return <InlineMessage tone="caution" text={t('imagesFailed', missing)} />;
  if (isReady && missing.count > 0)
    return <InlineMessage tone="neutral" text={t('withoutImages', missing)} />;
  return (
    <View style={styles.status}>
      <View accessible style={styles.line}>
        <Icon icon={isReady ? CloudCheck : Download} size={18} />
        <AppText variant={isReady ? 'label' : 'small'} style={styles.name}>
          {t(isReady ? 'ready' : total > 0 ? 'images' : 'questions')}
        </AppText>
        {missing.count > 0 && (
          <AppText variant="caption" tone="quiet">
            {t('count', { saved, total })}
          </AppText>
        )}
      </View>
      {isReady ? (
        <AppText variant="caption" tone="quiet">
          {t('kept')}
        </AppText>
      ) : (
        <Meter value={saved / Math.max(total, 1)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});
