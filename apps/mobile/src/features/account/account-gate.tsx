import { useEffect, useState, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '@/components/ui';
import { commonText } from '@/i18n';
import { accountText as t } from '@/i18n/en/account';
import { launchInThisTab, retryLaunch, signOut, useAccountPhase, useIsOffline, useRecords } from '@/store';
import { OnboardingScreen } from './onboarding-screen';
import { WelcomeScreen } from './welcome-screen';

const clearDevice = async (): Promise<void> => (await import('./clear-device')).clearDevice();

function UseHereButton(): ReactNode {
  const [isBusy, setBusy] = useState(false);
  const takeOver = (): void => {
    setBusy(true);
    void launchInThisTab().then(() => setBusy(false));
  };
  return <Button kind="main" label={t('useHere')} busy={isBusy} onPress={takeOver} />;
}

function OnboardedOnly({ children }: { children: ReactNode }): ReactNode {
  const [user] = useRecords('user');
  const isOffline = useIsOffline();
  if (user) return user.sports.length > 0 ? children : <OnboardingScreen />;
  // A token can outlast the data, as the keychain does a reinstall. The first pull then brings the User.
  return (
    <Screen place="first" width="form" title={t('appName')}>
      <EmptyState icon="cloud-download-outline" title={isOffline ? commonText('offline') : t('fetching')}>
        {isOffline && <Button label={t('signOut')} onPress={signOut} />}
      </EmptyState>
    </Screen>
  );
}

/** Stands in front of every route, so a link that is opened while signed out still arrives afterwards. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const phase = useAccountPhase();

  const isDeleted = phase.name === 'signedOut' && phase.cause === 'deleted';
  useEffect(() => {
    if (isDeleted) clearDevice().catch(console.warn);
  }, [isDeleted]);

  if (phase.name === 'launching') return null;
  if (phase.name === 'signedOut') return <WelcomeScreen cause={phase.cause} />;
  if (phase.name === 'signedIn') return <OnboardedOnly key={phase.userId}>{children}</OnboardedOnly>;
  return (
    <Screen place="first" width="form" title={t('appName')}>
      <EmptyState
        icon={phase.name === 'otherTab' ? 'tab' : 'database-alert-outline'}
        title={t(phase.name)}
        detail={t(`${phase.name}Detail`, phase)}
      >
        {phase.name === 'otherTab' && <UseHereButton />}
        {phase.name === 'unreadable' && (
          <Button kind="main" label={commonText('retry')} onPress={retryLaunch} />
        )}
      </EmptyState>
    </Screen>
  );
}
