import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline, useRuntime } from '../../hooks/useRuntime';
import { StatusStrip } from '../StatusStrip';

/** Says when work is not where the user would assume it is. */
export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const { attempts, outbox, saveFailed } = useAccount();
  const online = useIsOnline();
  const serverDown = useStore(
    useRuntime().presence.store,
    presence => presence.serverDown,
  );
  const serverFailed = useStore(outbox.status, status => status.serverFailed);
  const delayed = useStore(outbox.status, status => status.delayed);
  const refused = useStore(outbox.status, status => status.refused);
  const spared = useStore(attempts.spared);
  const diskFailed = useStore(
    saveFailed,
    failed => failed.records || failed.content,
  );
  const serverAtFault = online ? serverFailed : serverDown;
  const waiting = [
    serverAtFault ? t('sync.serverDown') : !online && t('sync.offline'),
    delayed && t('sync.delayed'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      {diskFailed && (
        <StatusStrip
          icon={TriangleAlert}
          tone="wrong"
          text={t('sync.saveFailed')}
        />
      )}
      {waiting !== '' && (
        <StatusStrip icon={online ? CloudUpload : CloudOff} text={waiting} />
      )}
      {refused > 0 && (
        <StatusStrip
          icon={TriangleAlert}
          tone="caution"
          text={t('sync.refused', { count: refused })}
          action={{ label: t('common.retry'), onPress: outbox.wake }}
        />
      )}
      {spared && (
        <StatusStrip
          icon={TriangleAlert}
          tone="caution"
          text={t('sync.spared')}
          action={{
            label: t('common.close'),
            onPress: () => attempts.spared.setState(false),
          }}
        />
      )}
    </>
  );
}
