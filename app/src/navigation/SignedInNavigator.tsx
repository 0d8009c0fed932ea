import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useMe } from '../hooks';
import { useAppSelector } from '../redux/hooks';
import { PermissionsScreen } from '../screens/auth/PermissionsScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { CurvedTabBar } from './CurvedTabBar';
import { allScreens, backgroundTasks } from './registry';
import { STACK_OPTIONS } from './stack-options';
import { tabsFor } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const screens = () => allScreens() as Record<string, ComponentType>;
const tabBar = (props: BottomTabBarProps) => <CurvedTabBar {...props} />;

function Main() {
  const user = useMe();
  const permissionsExplained = useAppSelector(state => state.preferences.permissionsExplained);
  if (user.name === null) {
    return <ProfileSetupScreen />;
  }
  if (!permissionsExplained) {
    return <PermissionsScreen />;
  }
  const components = screens();
  return (
    <Tabs.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      {tabsFor(user).map(name => {
        const component = components[name];
        return component && <Tabs.Screen key={name} name={name} component={component} />;
      })}
    </Tabs.Navigator>
  );
}

/** Every screen is in the stack, so a role reaches those that are not among its tabs. */
export function SignedInNavigator() {
  return (
    <>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Main" component={Main} />
        {Object.entries(screens()).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {backgroundTasks().map((Task, index) => (
        <Task key={index} />
      ))}
    </>
  );
}
