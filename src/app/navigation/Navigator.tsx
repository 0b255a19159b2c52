import { APP_SCHEME } from '@domain/links';
import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { CaptureScreen } from '@/features/capture/screens/CaptureScreen';
import { ComposeScreen } from '@/features/compose/screens/ComposeScreen';
import { RescheduleScreen } from '@/features/compose/screens/RescheduleScreen';
import { LinkDeviceScreen } from '@/features/link/screens/LinkDeviceScreen';
import { MemoryScreen } from '@/features/memory/screens/MemoryScreen';
import { DeleteAccountScreen } from '@/features/settings/screens/DeleteAccountScreen';
import { ExportScreen } from '@/features/settings/screens/ExportScreen';
import { PrivacyScreen } from '@/features/settings/screens/PrivacyScreen';
import { ProfileScreen } from '@/features/settings/screens/ProfileScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { NewSparkScreen } from '@/features/sparks/screens/NewSparkScreen';
import { SparkScreen } from '@/features/sparks/screens/SparkScreen';
import { GroupScreen } from '@/features/storyholders/screens/GroupScreen';
import { ImportContactsScreen } from '@/features/storyholders/screens/ImportContactsScreen';
import { PersonScreen } from '@/features/storyholders/screens/PersonScreen';
import { PersonEditScreen } from '@/features/storyholders/screens/PersonEditScreen';
import { useReducedMotion } from '@/lib/motion';
import type { Routes } from '@/lib/routes';
import { DarkSurface, useTheme } from '@/lib/theme';
import { ScreenFrame } from './ScreenFrame';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<Routes>();
const inBrowser = Platform.OS === 'web';

const linking: LinkingOptions<Routes> = {
  enabled: !inBrowser,
  prefixes: [`${APP_SCHEME}://`],
  // Any other address would open the screen that it happens to name.
  filter: (url) => url.startsWith(`${APP_SCHEME}://link/`),
  config: { initialRouteName: 'Tabs', screens: { LinkDevice: 'link/:token' } },
};

export function Navigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const still = useReducedMotion() || inBrowser;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const pushed: StackNavigationOptions = {
    headerShown: false,
    animation: still ? 'none' : 'slide_from_right',
    // In a browser, a list beneath a detached or unbounded card mounts every one of its rows.
    ...(inBrowser && { detachPreviousScreen: false, cardStyle: { flex: 1 } }),
  };
  const raised: StackNavigationOptions = {
    animation: still ? 'none' : 'fade_from_bottom',
    gestureEnabled: false,
  };

  return (
    <NavigationContainer
      linking={linking}
      initialState={inBrowser ? getStateFromPath(location.pathname, linking.config) : undefined}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
    >
      <Stack.Navigator
        screenOptions={pushed}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Memory" component={MemoryScreen} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="Group" component={GroupScreen} />
        <Stack.Screen name="Spark" component={SparkScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Group screenOptions={raised}>
          <Stack.Screen
            name="Capture"
            component={CaptureScreen}
            layout={({ children }) => (
              <DarkSurface>
                <ScreenFrame>{children}</ScreenFrame>
              </DarkSurface>
            )}
          />
          <Stack.Screen name="Compose" component={ComposeScreen} />
          <Stack.Screen name="Reschedule" component={RescheduleScreen} />
          <Stack.Screen name="PersonEdit" component={PersonEditScreen} />
          <Stack.Screen name="ImportContacts" component={ImportContactsScreen} />
          <Stack.Screen name="NewSpark" component={NewSparkScreen} />
          <Stack.Screen name="LinkDevice" component={LinkDeviceScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
