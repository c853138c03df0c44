import type { RosterRow } from '@multisport/shared/coaching';
import { useState, type ReactNode } from 'react';
import { IconButton, MenuSheet, openTab, showToast } from '@/components/ui';
import { coachingText as t } from '@/i18n/en/coaching';
import { api } from '@/store';
import { ConfirmSheet } from '../confirm-sheet';
import { refresh } from '../data/cache';
import { AssignFlow } from '../roster/assign-sheet';

export function AthleteMenu({ row: { athleteId, linkId, name } }: { row: RosterRow }): ReactNode {
  const [sheet, setSheet] = useState<'menu' | 'assign' | 'remove'>();
  const close = (): void => setSheet(undefined);
  const remove = async (): Promise<void> => {
    await api.delete(`/links/${linkId}`);
    void refresh();
    openTab('/roster');
    showToast(t('removed', { name }));
  };
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('actions')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && (
        <MenuSheet
          title={name}
          onClose={close}
          entries={[
            { icon: 'calendar-plus', title: t('assignWorkout'), onPress: () => setSheet('assign') },
            {
              icon: 'account-remove-outline',
              tone: 'bad',
              title: t('removeAthlete'),
              onPress: () => setSheet('remove'),
            },
          ]}
        />
      )}
      {sheet === 'assign' && <AssignFlow athleteIds={[athleteId]} onClose={close} />}
      {sheet === 'remove' && (
        <ConfirmSheet
          title={t('removeAthlete')}
          detail={t('removeDetail', { name })}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
