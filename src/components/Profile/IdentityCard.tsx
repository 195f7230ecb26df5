import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/queries/useProfile';
import { space } from '../../theme';
import { dateText } from '../../utils/dateText';
import { AppText } from '../AppText';
import { HeroCard } from '../Card';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'profile' });
  const { email, enrolled, createdAt } = useProfile();
  const standing = enrolled ? 'enrolled' : 'free';
  return (
    <HeroCard>
      <View style={styles.who}>
        <AppText selectable variant="subheading">
          {email}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {t('since', { date: dateText(createdAt) })}
        </AppText>
      </View>
      <Divider />
      <ListRow
        icon={enrolled ? GraduationCap : Stethoscope}
        iconTone="accent"
        title={t(`${standing}.title`)}
        subtitle={t(`${standing}.text`)}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ who: { gap: space.xs } });
