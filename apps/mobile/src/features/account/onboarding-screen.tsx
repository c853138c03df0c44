import { useState, type ReactNode } from 'react';
import { Button, Notice, Screen } from '@/components/ui';
import { InviteCodeField, joinCoach } from '@/features/coaching';
import { accountText as t } from '@/i18n/en/account';
import { updateUser, useUser } from '@/store';
import { deviceTimeZone, ProfileFields, type Profile } from './profile-fields';

export function OnboardingScreen(): ReactNode {
  const user = useUser();
  const [answers, setAnswers] = useState<Partial<Profile>>({});
  const [wasTried, setTried] = useState(false);
  const [invite, setInvite] = useState<{ code: string; refusal?: string; isBusy?: boolean }>({ code: '' });
  const profile = { ...user, ...answers };
  const hasSport = profile.sports.length > 0;

  const finish = async (): Promise<void> => {
    setTried(true);
    if (!hasSport) return;
    const { code } = invite;
    setInvite({ code, isBusy: true });
    const refusal = code.trim() ? (await joinCoach(code))?.message : undefined;
    setInvite({ code, refusal });
    if (!refusal) updateUser({ ...answers, timeZone: deviceTimeZone() });
  };

  const footer = (
    <>
      {wasTried && !hasSport && <Notice tone="bad" text={t('noSport')} />}
      {invite.refusal && <Notice tone="bad" text={invite.refusal} />}
      <Button kind="main" label={t('start')} busy={invite.isBusy} onPress={finish} />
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
      <InviteCodeField isOptional value={invite.code} onChange={(code) => setInvite({ code })} />
    </Screen>
  );
}
