import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResetCodeScreen } from '../screens/auth/ResetCodeScreen';
import { ResetRequestScreen } from '../screens/auth/ResetRequestScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useNavigationColors } from '../theme/navigationColors';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutStack(): ReactElement {
  return (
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
  );
}
