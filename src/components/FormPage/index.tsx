import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IllustrationName } from '../../assets/illustrations';
import { space } from '../../theme';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { Page } from '../Page';
import { TopBar } from '../TopBar';

const MIN_HEIGHT_FOR_PICTURE = 700;

/** On a short phone the picture gives way, so that the form's button is in view. */
export function useRoomForPicture(): boolean {
  return useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
}

interface FormPageProps {
  illustration: IllustrationName;
  title: string;
  text: string;
  /** The address that ends `text`. */
  email?: string;
  children: ReactNode;
}

/** One step in the life of an account: what is asked and why, then its form. */
export function FormPage({
  illustration,
  title,
  text,
  email,
  children,
}: FormPageProps): ReactElement {
  const navigation = useNavigation();
  const hasPicture = useRoomForPicture();
  return (
    <Page
      topBar={<TopBar title={title} onBack={navigation.goBack} />}
      contentStyle={styles.content}
    >
      {hasPicture && <Illustration onBand name={illustration} width={190} />}
      <View style={styles.lead}>
        <AppText align="center">{text}</AppText>
        {!!email && (
          <AppText variant="bodyStrong" align="center">
            {email}
          </AppText>
        )}
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  lead: { gap: space.xs, marginBottom: space.sm },
});
