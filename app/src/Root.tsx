import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStoredLanguage } from './hooks/useLanguage';
import { useStoredAppearance } from './hooks/useStoredAppearance';
import './i18n';
import { startCrashReports } from './native/crash-reports';
import { Navigation } from './navigation/Navigation';
import { NoticeLink } from './navigation/NoticeLink';
import { CrashBoundary } from './screens/CrashBoundary';
import { SignInGate } from './screens/sign-in/SignInGate';
import { PaletteContext, useChosenPalette } from './theme';
import { loadFonts } from './theme/fonts';
import { Column, ToastHost } from './ui';

startCrashReports();
loadFonts();

export function Root(): ReactElement {
  const { i18n } = useTranslation();
  const palette = useChosenPalette();
  const appearanceKnown = useStoredAppearance(palette);
  const languageKnown = useStoredLanguage();
  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.well }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style={palette.dark ? 'light' : 'dark'} />
            <Column role="main" style={{ backgroundColor: palette.canvas }}>
              {appearanceKnown && languageKnown && (
                <CrashBoundary>
                  <SignInGate>
                    {/* Drawn afresh for a new language, in the same place, so that no memoised row keeps the old one. */}
                    <Navigation key={i18n.language} />
                    <NoticeLink />
                  </SignInGate>
                </CrashBoundary>
              )}
              <ToastHost />
            </Column>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}
