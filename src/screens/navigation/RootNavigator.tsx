import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { ScreenBannerContext } from '../../../components/Screen';
import { SheetHost } from '../../../components/SheetHost';
import { useColors } from '../../../components/theme/useColors';
import { useReducedMotion } from '../../../components/theme/useReducedMotion';
import { StorageBanner } from '../../components/sync/StorageBanner';
import { useDictationQueue } from '../../hooks/capture/useDictationQueue';
import { AboutScreen } from '../about/AboutScreen';
import { renderAccountScreens } from '../account/routes';
import { renderArchiveScreens } from '../archive/routes';
import { renderCaptureScreens } from '../capture/routes';
import { CopySheetScreen } from '../copySheet/CopySheetScreen';
import { renderDossierScreens } from '../dossier/routes';
import { renderExportImportScreens } from '../exportImport/routes';
import { renderSyncScreens } from '../sync/routes';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** Covered screens stay mounted; only the visible one may announce the banner. */
function FocusedStorageBanner(): ReactNode {
  return useIsFocused() ? <StorageBanner /> : null;
}

const BANNER = <FocusedStorageBanner />;

export function RootNavigator(): ReactNode {
  useDictationQueue();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <SheetHost>
        <ScreenBannerContext value={BANNER}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="CopySheet" component={CopySheetScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            {renderAccountScreens()}
            {renderArchiveScreens()}
            {renderCaptureScreens()}
            {renderDossierScreens()}
            {renderExportImportScreens()}
            {renderSyncScreens()}
          </Stack.Navigator>
        </ScreenBannerContext>
      </SheetHost>
    </NavigationContainer>
  );
}
