import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusStrip } from '../StatusStrip';

export function SealedNote(): ReactElement {
  const { t } = useTranslation();
  return <StatusStrip icon={Lock} text={t('practice.sealedNote')} />;
}
