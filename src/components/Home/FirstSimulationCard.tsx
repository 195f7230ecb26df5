import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSimulations } from '../../hooks/queries/useSimulations';
import type { SignedInNavigation } from '../../navigation/routes';
import { scaled, space } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, HeroCard } from '../Card';
import { Illustration } from '../Illustration';
import { WrapRow } from '../WrapRow';

const NARROWEST_TEXTS: number = scaled(150);

/** It takes the black card when it `leads` the screen. */
export function FirstSimulationCard({
  leads,
}: {
  leads: boolean;
}): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'home.first' });
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation<SignedInNavigation>();
  const newest = useSimulations().simulations.find(({ locked }) => !locked);
  const Frame = leads ? HeroCard : Card;
  return (
    <Frame>
      <WrapRow justify="center">
        <View
          style={[styles.texts, { flexBasis: NARROWEST_TEXTS * fontScale }]}
        >
          <AppText header variant={leads ? 'heading' : 'subheading'}>
            {t('title')}
          </AppText>
          <AppText variant="small" tone="quiet">
            {t('text')}
          </AppText>
        </View>
        {leads && <Illustration name="firstSimulation" width={116} />}
      </WrapRow>
      {newest && (
        <Button
          variant="accent"
          icon={Play}
          label={t('action')}
          onPress={() =>
            navigation.navigate('SimulationStart', { simulationId: newest.id })
          }
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1, gap: space.xs },
});
