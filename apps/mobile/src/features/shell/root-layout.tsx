import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, preloadSheets, ToastHost } from '@/components/ui';
import { AccountGate, ErrorScreen } from '@/features/account';
import { CoachNotifications } from '@/features/coaching';
import { PhoneHealthHost } from '@/features/connections';
import { CalendarScreen } from '@/features/calendar';
import { PlayerHost, PlayerScreen } from '@/features/player';
import { ProgressScreen } from '@/features/progress';
import { WorkoutsScreen } from '@/features/workouts';
import { i18n } from '@/i18n';
import { keepAppFiles } from '@/platform/app-files';
import { startCrashReports } from '@/platform/crash-reports';
import { obeyScriptPolicy } from '@/platform/script-policy';
import { deferSharedChunk } from '@/platform/shared-chunk';
import { themedStyles, ThemeProvider, useSurroundings } from '@/theme';
import { NavigationBar } from './navigation-bars';
import { WithSyncBanner } from './sync-banner';

obeyScriptPolicy();
deferSharedChunk();
startCrashReports();

/** Long enough for the first screen to settle before the rest of the app is fetched behind it. */
const SETTLE_MS = 1000;
/** One at a time, so that a tap can get in between. */
const PRELOAD_GAP_MS = 250;
const PRELOADS = [
  PlayerScreen.preload,
  preloadSheets,
  CalendarScreen.preload,
  ProgressScreen.preload,
  WorkoutsScreen.preload,
];

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: palette.canvas },
  content: { flex: 1, backgroundColor: palette.canvas },
}));

function SignedInFrame(): ReactNode {
  const styles = useStyles();
  const { isWide } = useSurroundings();
  return (
    <Box style={styles.frame}>
      {isWide && <NavigationBar shape="rail" />}
      <Box style={styles.content}>
        <WithSyncBanner>
          <Stack
            unstable_screenErrorBoundary={ErrorScreen}
            screenOptions={{ headerShown: false, contentStyle: styles.content }}
          />
        </WithSyncBanner>
        <PlayerHost />
        <PhoneHealthHost />
        <CoachNotifications />
      </Box>
    </Box>
  );
}

export function RootLayout(): ReactNode {
  // Text functions are plain calls, so a change of language draws the app anew.
  const { language } = useTranslation(undefined, { i18n, useSuspense: false }).i18n;
  useEffect(() => {
    keepAppFiles();
    const timers = PRELOADS.map((preload, index) =>
      setTimeout(() => preload().catch(() => undefined), SETTLE_MS + index * PRELOAD_GAP_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, []);

  return (
    <ThemeProvider key={language}>
      <AccountGate>
        <SignedInFrame />
      </AccountGate>
      <ToastHost />
    </ThemeProvider>
  );
}
