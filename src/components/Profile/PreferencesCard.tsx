import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { languageSchema } from '../../../core/records/account';
import { useProfile } from '../../hooks/queries/useProfile';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Segmented } from '../Segmented';

const APPEARANCES = ['light', 'dark', 'system'] as const;

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation('translation', {
    keyPrefix: 'profile.preferences',
  });
  const { profile } = useAccount();
  const { preferences } = useRuntime();
  const { language } = useProfile();
  const appearance = useStore(preferences.store, chosen => chosen.appearance);
  return (
    <Card>
      <AppText variant="label">{t('language')}</AppText>
      <Segmented
        label={t('language')}
        options={languageSchema.options.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={language}
        onChange={profile.setLanguage}
      />
      <AppText variant="label">{t('appearance')}</AppText>
      <Segmented
        label={t('appearance')}
        options={APPEARANCES.map(value => ({ value, label: t(value) }))}
        value={appearance}
        onChange={value => preferences.choose({ appearance: value })}
      />
    </Card>
  );
}
