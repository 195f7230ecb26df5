import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { EraseAccountSheet } from './EraseAccountSheet';
import { EraseDataSheet } from './EraseDataSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'profile' });
  const [asking, ask] = useState<'signOut' | 'eraseData' | 'eraseAccount'>();
  const close = (): void => ask(undefined);
  return (
    <>
      <Card>
        <ListRow
          icon={LogOut}
          iconTone="neutral"
          title={t('signOut.label')}
          onPress={() => ask('signOut')}
        />
        <Divider />
        <ListRow
          icon={Eraser}
          iconTone="wrong"
          tone="wrong"
          title={t('eraseData.label')}
          onPress={() => ask('eraseData')}
        />
        <Divider />
        <ListRow
          icon={UserX}
          iconTone="wrong"
          tone="wrong"
          title={t('eraseAccount.label')}
          onPress={() => ask('eraseAccount')}
        />
      </Card>
      <SignOutSheet visible={asking === 'signOut'} onClose={close} />
      <EraseDataSheet visible={asking === 'eraseData'} onClose={close} />
      <EraseAccountSheet visible={asking === 'eraseAccount'} onClose={close} />
    </>
  );
}
