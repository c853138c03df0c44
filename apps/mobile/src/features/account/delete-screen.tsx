import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Button, Card, Item, ListSection, Notice, Screen, Text, TextField } from '@/components/ui';
import { useIsCoach } from '@/features/coaching';
import { usePlaying } from '@/features/player';
import { accountDataText as t } from '@/i18n/en/account-data';
import { deleteAccount, useAccountPhase, useCall, useUser } from '@/store';
import { ExportItem } from './export-item';

export function DeleteScreen(): ReactNode {
  const { email, tier } = useUser();
  const isCoach = useIsCoach();
  const playing = usePlaying();
  const { isBusy, failure, run } = useCall();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const word = t('confirmWord');
  // Or whoever signs in next would arrive here. A sync may learn of the deletion before the call returns.
  useEffect(() => useAccountPhase.subscribe(({ name }) => name === 'signedOut' && router.dismissTo('/')), []);

  const confirm = (): void => {
    const isConfirmed = typed.trim().toUpperCase() === word;
    setError(isConfirmed ? undefined : t('confirmFirst', { word }));
    if (isConfirmed) void run(deleteAccount);
  };

  return (
    <Screen width="form" title={t('delete')} subtitle={email}>
      <Text>{t('deleteIntro')}</Text>
      {playing && <Notice tone="caution" text={t('deletePlaying')} />}
      <Card flush>
        <ExportItem title={t('exportFirst')} />
      </Card>
      <ListSection title={t('whatHappens')}>
        <Item
          icon="delete-outline"
          title={t('erased')}
          detail={t(tier === 'pro' ? 'erasedPro' : 'erasedDetail')}
        />
        <Item icon="cellphone-remove" title={t('signedOut')} detail={t('signedOutDetail')} />
        <Item
          icon="link-variant-off"
          title={t('unlinked')}
          detail={t(isCoach ? 'unlinkedCoach' : 'unlinkedDetail')}
        />
      </ListSection>
      <TextField
        label={t('confirm', { word })}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      {failure ? <Notice tone="bad" text={failure} /> : null}
      <Button kind="danger" tall label={t('deleteForGood')} busy={isBusy} onPress={confirm} />
    </Screen>
  );
}
