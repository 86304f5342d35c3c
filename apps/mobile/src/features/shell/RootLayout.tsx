import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { UnderHeader } from '@/components/ui/Screen';
import { UiRoot } from '@/components/ui/UiRoot';
import { colors, fonts } from '@/constants/tokens';
import { setCrashUser } from '@/device/crashReports';
import { keepAppOffline } from '@/device/offlineCopy';
import { Arrivals } from '@/features/notifications/Arrivals';
import { PurchaseRecovery } from '@/features/shop/PurchaseRecovery';
import { useSession } from '@/stores/session';
import { startApp } from '@/sync/account';
import { AccountGate } from './AccountGate';
import { loadFirstScreen } from './firstScreen';
import { LoadAhead } from './LoadAhead';
import { OfflineStrip } from './OfflineStrip';
import { ScreenStack } from './ScreenStack';

const FONT_FILES = {
  [fonts.serif]: Fraunces_600SemiBold,
  [fonts.regular]: Inter_400Regular,
  [fonts.strong]: Inter_600SemiBold,
  ...Feather.font,
};

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const [started, setStarted] = useState(false);
  const userId = useSession((session) => session.userId);
  const ready = (fontsLoaded || fontFailure !== null) && started;

  useEffect(() => {
    void startApp()
      .then(loadFirstScreen)
      .then(() => setStarted(true));
  }, []);
  useEffect(() => setCrashUser(userId), [userId]);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    keepAppOffline();
  }, [ready]);

  if (!ready) return null;
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      {/* Phones are shared: no sheet, toast or screen outlives its account. */}
      <UiRoot key={userId}>
        <AccountGate>
          <UnderHeader value={<OfflineStrip />}>
            <ScreenStack />
          </UnderHeader>
          <PurchaseRecovery />
          <LoadAhead />
        </AccountGate>
      </UiRoot>
      <Arrivals />
    </ThemeProvider>
  );
}
