import { useState, type ReactNode } from 'react';
import { Button, Notice, Screen } from '@/components/ui';
import { accountText as t } from '@/i18n/en/account';
import { updateUser, useUser } from '@/store';
import { deviceTimeZone, ProfileFields, type Profile } from './profile-fields';

export function OnboardingScreen(): ReactNode {
  const user = useUser();
  const [answers, setAnswers] = useState<Partial<Profile>>({});
  const [wasTried, setTried] = useState(false);
  const profile = { ...user, ...answers };
  const hasSport = profile.sports.length > 0;

  const finish = (): void => {
    setTried(true);
    if (hasSport) updateUser({ ...answers, timeZone: deviceTimeZone() });
  };

  const footer = (
    <>
      {wasTried && !hasSport && <Notice tone="bad" text={t('noSport')} />}
      <Button kind="main" label={t('start')} onPress={finish} />
    </>
  );
  return (
    <Screen
      place="first"
      width="form"
      title={t('onboarding')}
      subtitle={t('onboardingDetail')}
      footer={footer}
    >
      <ProfileFields profile={profile} onChange={(fields) => setAnswers({ ...answers, ...fields })} />
    </Screen>
  );
}
