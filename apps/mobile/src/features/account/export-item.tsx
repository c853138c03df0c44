import { exportFileName } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Item, Notice } from '@/components/ui';
import { accountDataText as t } from '@/i18n/en/account-data';
import { shareDownload } from '@/platform/file-sharing';
import { authorization, serverUrlOf, syncNow, useReplicaState, useToday } from '@/store';
import { usePalette } from '@/theme';

type Outcome = 'exportOffline' | 'exportFailed' | 'exported';

/** The server writes the export, so what this device has not sent goes there first. */
async function exportAccount(name: string): Promise<Outcome> {
  if (!(await syncNow())) return 'exportOffline';
  const url = serverUrlOf('/api/account/export');
  return shareDownload({ name, mimeType: 'application/zip', url, headers: authorization() }).then(
    () => 'exported',
    () => 'exportFailed',
  );
}

/** A row of a flush Card. */
export function ExportItem({ title }: { title: string }): ReactNode {
  const palette = usePalette();
  const name = exportFileName(useToday());
  const [state, setState] = useState<{ isBusy?: boolean; outcome?: Outcome; unsentCount?: number }>({});
  const { isBusy, outcome, unsentCount = 0 } = state;

  const start = async (): Promise<void> => {
    if (isBusy) return;
    setState({ isBusy: true });
    const ended = await exportAccount(name);
    setState({ outcome: ended, unsentCount: useReplicaState.getState().outbox.size });
  };
  return (
    <>
      <Item
        icon="tray-arrow-up"
        title={title}
        detail={t(isBusy ? 'exporting' : 'exportDetail')}
        trailing={isBusy ? <ActivityIndicator aria-hidden color={palette.softInk} /> : undefined}
        onPress={start}
      />
      {outcome === 'exported' && unsentCount > 0 ? (
        <Notice tone="caution" text={t('exportedWithout', { name, count: unsentCount })} />
      ) : (
        outcome && <Notice tone={outcome === 'exported' ? 'good' : 'bad'} text={t(outcome, { name })} />
      )}
    </>
  );
}
