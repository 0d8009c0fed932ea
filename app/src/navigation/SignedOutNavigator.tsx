import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { STACK_OPTIONS } from './stack-options';

export type SignedOutRoutes = { Welcome: undefined; SignInCode: { phone: string } };

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
