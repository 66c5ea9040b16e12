import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '../rules/day';
import type { PickedBackup } from '../services/backup/backups';
import type { PickedSheet } from '../services/exchange';

export type TabRoutes = {
  Home: undefined;
  Calendar: undefined;
  Money: undefined;
  Settings: undefined;
};

/** The screens that Scan can hand a date back to. */
export type ScanningRoute = 'Editor' | 'Renew';

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `id` edits that item; `copyOf` starts a new one from it. */
  Editor: { id?: string; copyOf?: string; dueDate?: Day; scanned?: Day } | undefined;
  Detail: { id: string };
  Renew: { id?: string; scanned?: Day };
  Scan: { returnTo: ScanningRoute };
  ReminderCheck: undefined;
  Pin: { task: 'set' | 'change' | 'remove' };
  Privacy: undefined;
  Backup: undefined;
  Restore: { picked: PickedBackup };
  Import: { picked: PickedSheet };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

type Navigation = Pick<ScreenProps<'Tabs'>['navigation'], 'popTo' | 'getState'>;

export const openEditors = (navigation: Navigation): number =>
  navigation.getState().routes.filter(({ name }) => name === 'Editor').length;

export const goHome = (navigation: Navigation) => navigation.popTo('Tabs', { screen: 'Home' });

declare global {
  // React Navigation's own way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
