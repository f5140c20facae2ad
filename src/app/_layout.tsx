import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { ToastProvider } from '@/components/toast';
import { useAppLanguage } from '@/features/account/language-store';
import { AppFrame } from '@/features/shell/app-frame';
import { useRouteAccess } from '@/features/shell/route-access';
import { SplashScreen } from '@/features/shell/splash-screen';
import { getQueryClient } from '@/services/query-client';
import { useServices } from '@/services/services-context';
import { colors } from '@/theme';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

/** A route that the session may not open falls back to `index`, which redirects. */
function GuardedStack() {
  const access = useRouteAccess();
  // Without a navigator the requested URL is kept, so a reload or a deep link survives the session check.
  if (access.isChecking) return <SplashScreen />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: access.isTv ? 'none' : 'default' }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={access.isSignedOut}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={access.isSignedOut && !access.isTv}>
        <Stack.Screen name="sign-up" />
        <Stack.Screen name="reset-password" />
        <Stack.Screen name="use-as-display" />
      </Stack.Protected>
      <Stack.Protected guard={access.lacksStaffUser || access.isAdmin}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={access.isDisplay}>
        <Stack.Screen name="units" />
      </Stack.Protected>
      <Stack.Protected guard={access.isDisplay && access.hasSavedUnit}>
        <Stack.Screen name="display" options={{ navigationBarHidden: true, autoHideHomeIndicator: true }} />
      </Stack.Protected>
      <Stack.Protected guard={access.isStaff}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="preview" />
      </Stack.Protected>
      <Stack.Protected guard={!access.isTv && !access.isDisplay && !access.lacksStaffUser}>
        <Stack.Screen name="pair" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  const services = useServices();
  return (
    <QueryClientProvider client={getQueryClient(services)}>
      <ThemeProvider value={NAVIGATION_THEME}>
        <AppFrame language={useAppLanguage()}>
          <ToastProvider>
            <GuardedStack />
          </ToastProvider>
        </AppFrame>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
