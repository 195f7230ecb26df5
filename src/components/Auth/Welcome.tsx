import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRoomForPicture } from '../../hooks/useRoomForPicture';
import { useRuntime } from '../../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Illustration } from '../Illustration';
import { Mark } from '../Mark';

/** The head of the first screen: the app's name and line, and the other language. */
export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const hasPicture = useRoomForPicture();
  const otherLanguage = useStore(preferences.store, ({ language }) =>
    language === 'it' ? 'en' : 'it',
  );
  return (
    <View style={styles.welcome}>
      <Button
        variant="text"
        icon={Languages}
        label={LANGUAGE_NAMES[otherLanguage]}
        accessibilityLanguage={otherLanguage}
        onPress={() => preferences.choose({ language: otherLanguage })}
        style={styles.language}
      />
      {hasPicture && <Illustration onBand name="clipboard" width={290} />}
      <View style={styles.name}>
        <Mark size={44} />
        <AppText header variant="headline">
          {t('common.appName')}
        </AppText>
      </View>
      <AppText variant="small" tone="quiet" align="center">
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { marginBottom: space.sm },
  language: { alignSelf: 'flex-end' },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    marginVertical: space.gap,
  },
});
