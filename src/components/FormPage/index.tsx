import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IllustrationName } from '../../assets/illustrations';
import { useRoomForPicture } from '../../hooks/useRoomForPicture';
import { formColumn, space } from '../../theme';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { Page } from '../Page';
import { TopBar } from '../TopBar';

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
      avoidKeyboard
      topBar={<TopBar title={title} onBack={navigation.goBack} />}
      contentStyle={formColumn}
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
  lead: { gap: space.xs, marginBottom: space.sm },
});
