import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paletteStyles, radius, space } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function Commentary({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <Icon icon={Lightbulb} size={18} tone="accentText" />
        <AppText variant="bodyStrong" tone="accentText" style={styles.text}>
          {t('question.commentary')}
        </AppText>
      </View>
      <AppText variant="readingSmall">{text}</AppText>
    </View>
  );
}

/** Stands where the commentary would, while the question is in a running simulation. */
export function SealedNote(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.panel, styles.row]}>
      <Icon icon={Lock} size={18} />
      <AppText variant="small" style={styles.text}>
        {t('question.sealed')}
      </AppText>
    </View>
  );
}

const useStyles = paletteStyles(palette => ({
  panel: {
    gap: space.xs,
    padding: space.gap,
    borderRadius: radius.control,
    backgroundColor: palette.field,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
}));
