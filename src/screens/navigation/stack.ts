import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from '../account/routes';
import type { ArchiveRoutes } from '../archive/routes';
import type { CaptureRoutes } from '../capture/routes';
import type { DossierRoutes } from '../dossier/routes';
import type { ExportImportRoutes } from '../exportImport/routes';
import type { SyncRoutes } from '../sync/routes';

export type TabRoutes = { Home: undefined; Archives: undefined; Profile: undefined };

type RootRoutes = AccountRoutes &
  ArchiveRoutes &
  CaptureRoutes &
  DossierRoutes &
  ExportImportRoutes &
  SyncRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    CopySheet: { dossierId: string };
    About: undefined;
  };

export type RootScreenProps<RouteName extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  RouteName
>;

export const Stack = createNativeStackNavigator<RootRoutes>();

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation's way to type useNavigation
    interface RootParamList extends RootRoutes {}
  }
}
