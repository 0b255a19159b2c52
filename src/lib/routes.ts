import type { Audience } from '@domain/recipients';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type TabRoutes = {
  Archive: undefined;
  Storyholders: undefined;
  Sparks: undefined;
};

/** Features meet here: each names another's screen by its route, and never imports it. */
export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: { audience?: Audience } | undefined;
  Compose: { memoryId: string; addedPersonId?: string };
  Reschedule: { memoryId: string };
  Memory: { memoryId: string };
  Person: { personId: string };
  /** With `addTo`, saving returns to that screen and hands it `addedPersonId`. */
  PersonEdit: { personId?: string; addTo?: 'Compose' | 'NewSpark' } | undefined;
  Group: { groupId?: string } | undefined;
  ImportContacts: undefined;
  NewSpark: { audience?: Audience; addedPersonId?: string } | undefined;
  Spark: { sparkId: string };
  Settings: undefined;
  Profile: undefined;
  Privacy: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  /** Opened by tillthen://link/<token>, from a recipient's page. */
  LinkDevice: { token: string };
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export function useAppNavigation(): StackNavigationProp<Routes> {
  return useNavigation<StackNavigationProp<Routes>>();
}
