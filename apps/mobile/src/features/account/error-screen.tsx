import { reloadAppAsync } from 'expo';
import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Button, EmptyState, openTab, Screen } from '@/components/ui';
import { usePlaying } from '@/features/player';
import { commonText } from '@/i18n';
import { accountText as t } from '@/i18n/en/account';
import { reportCrash } from '@/platform/crash-reports';
import { flushToDisk, useAccountPhase } from '@/store';
import { ThemeProvider } from '@/theme';

async function restart(): Promise<void> {
  if (useAccountPhase.getState().name === 'signedIn') await flushToDisk();
  await reloadAppAsync();
}

function Apology({ error, retry, children }: ErrorBoundaryProps & { children?: ReactNode }): ReactNode {
  const isPlaying = usePlaying() !== undefined;
  useEffect(() => reportCrash(error), [error]);
  return (
    <Screen place="first" width="form" title={t('crashed')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t(isPlaying ? 'workoutSafe' : 'trainingSafe')}
        detail={t(isPlaying ? 'workoutSafeDetail' : 'trainingSafeDetail')}
      />
      <Button kind="main" label={t('tryAgain')} onPress={retry} />
      {children}
      <Button kind="link" label={commonText('restart')} onPress={restart} />
    </Screen>
  );
}

/** Stands in for one screen, so a workout's clock, cues and recording run on behind it. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactNode {
  const path = usePathname();
  const offersWorkout = usePlaying() !== undefined && path !== '/player';
  return (
    <Apology {...props}>
      {offersWorkout && <Button label={t('toWorkout')} onPress={() => router.navigate('/player')} />}
      {path !== '/' && <Button label={commonText('toToday')} onPress={() => openTab('/')} />}
    </Apology>
  );
}

/** Stands in for the whole app, theme and navigation included. The workout is then read again from its journal. */
export function AppErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <Apology {...props} />
    </ThemeProvider>
  );
}
