import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useRef, type ReactElement } from 'react';
import type { Credentials } from '../../core/records/account';
import { TypedCredentialsContext } from '../hooks/useCredentialsForm';
import { useRuntime } from '../hooks/useRuntime';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResetCodeScreen } from '../screens/auth/ResetCodeScreen';
import { ResetRequestScreen } from '../screens/auth/ResetRequestScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useNavigationColors } from '../theme/navigationColors';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutStack(): ReactElement {
  const { expiredEmail } = useRuntime().session.store.getState();
  const typed = useRef<Credentials>({
    email: expiredEmail ?? '',
    password: '',
  });
  return (
    <TypedCredentialsContext value={typed}>
      <NavigationContainer
        theme={useNavigationColors()}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
          <Stack.Screen name="ResetRequest" component={ResetRequestScreen} />
          <Stack.Screen name="ResetCode" component={ResetCodeScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </TypedCredentialsContext>
  );
}
