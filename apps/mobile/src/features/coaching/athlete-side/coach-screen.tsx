import type { CoachLink } from '@multisport/shared/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Card, EmptyState, Item, Screen, Sheet, showToast, SwitchRow, Text } from '@/components/ui';
import { coachedText as t } from '@/i18n/en/coached';
import { api, syncNow, updateUser, useUser } from '@/store';
import { ConfirmSheet } from '../confirm-sheet';
import { useOwnCoach } from '../links';
import { InviteCodeField, joinCoach } from './join';

function PresentCoach({ link }: { link: CoachLink }): ReactNode {
  const { sharesMeasurements = false } = useUser();
  const [isLeaving, setLeaving] = useState(false);
  const name = link.coachName ?? t('yourCoach');
  const leave = async (): Promise<void> => {
    await api.delete(`/links/${link.id}`);
    await syncNow();
    showToast(t('left', { name }));
  };
  return (
    <Card>
      <Item bare icon="whistle-outline" title={name} detail={t('sharedNow')} />
      <SwitchRow
        label={t('shareMeasurements')}
        value={sharesMeasurements}
        onChange={(value) => updateUser({ sharesMeasurements: value })}
      />
      <Button kind="danger" label={t('leave')} onPress={() => setLeaving(true)} />
      {isLeaving && (
        <ConfirmSheet
          title={t('leave')}
          detail={t('leaveDetail', { name })}
          onConfirm={leave}
          onClose={() => setLeaving(false)}
        />
      )}
    </Card>
  );
}

/** Settings leads here, and so does an invite link, with its code. */
export function CoachScreen(): ReactNode {
  const link = useOwnCoach();
  const [code, setCode] = useState(useLocalSearchParams<{ code?: string }>().code ?? '');
  const [refusal, setRefusal] = useState<{ code: string; message: string }>();
  const [isBusy, setBusy] = useState(false);
  const isAsking = refusal?.code === 'has_coach';

  const join = async (replacesCoach: boolean): Promise<void> => {
    setBusy(true);
    const refused = await joinCoach(code, replacesCoach);
    setBusy(false);
    setRefusal(refused);
    if (!refused) setCode('');
  };

  return (
    <Screen width="form" title={t('yourCoach')}>
      {link && <PresentCoach link={link} />}
      {link ? (
        <Text kind="lead">{t('changeCoach')}</Text>
      ) : (
        <EmptyState icon="whistle-outline" title={t('enterCode')} detail={t('whereCode')} />
      )}
      <InviteCodeField
        value={code}
        error={isAsking ? undefined : refusal?.message}
        onChange={setCode}
        onSubmitEditing={() => join(false)}
      />
      <Button kind={link ? 'plain' : 'main'} label={t('join')} busy={isBusy} onPress={() => join(false)} />
      {isAsking && (
        <Sheet
          title={t('changeCoach')}
          onClose={() => setRefusal(undefined)}
          footer={<Button kind="main" label={t('changeCoach')} busy={isBusy} onPress={() => join(true)} />}
        >
          <Text>{t('changeDetail', { name: link?.coachName ?? t('yourCoach') })}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
