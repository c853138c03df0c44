import {
  correctedDeviceSession,
  entryParts,
  impliedDurationSec,
  isOneLap,
  isRaceShaped,
  sessionFromEntry,
  untimedRace,
  withBenchmark,
  type Entry,
} from '@multisport/shared/logbook';
import type { Session, User } from '@multisport/shared/records';
import { sessionLoad } from '@multisport/shared/training';
import { formatDecimal } from '@multisport/shared/units';
import { zoneOn } from '@multisport/shared/workout';
import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import {
  Button,
  Column,
  goBack,
  Notice,
  Screen,
  showToast,
  showUndo,
  Text,
  TextField,
} from '@/components/ui';
import { SportChips, useSportsInOrder } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { fetchRoute, flushToDisk, saveRecord, useRecords, useUser } from '@/store';
import { RpePicker } from '../rpe-picker';
import { sessionTitle } from '../wording';
import { useEntryForm, type EntryForm } from './entry-form';
import { LapsEditor } from './laps-editor';
import { MainFields, SensorFields } from './measured-fields';
import { HyroxSplitsEditor, LegsEditor } from './race-editors';
import { ScoreEditor } from './score-editor';
import { SetsEditor } from './sets-editor';

function EffortField({ form: { entry, change }, base }: { form: EntryForm; base: Session }): ReactNode {
  const rpe = entry.rpe ?? undefined;
  const durationSec = entry.durationSec ?? impliedDurationSec(entry);
  const meaning = rpe && t(rpe === 10 ? 'allOut' : `effort${zoneOn('rpe', rpe)}`);
  const load =
    durationSec &&
    rpe &&
    formatDecimal(sessionLoad({ startAt: base.startAt, durationSec, rpe }, {}).loadScore);
  return (
    <Column gap="xs">
      <Text kind="label" aria-hidden>
        {t('rpeField')}
      </Text>
      <RpePicker value={rpe} onChange={(value) => change({ rpe: value ?? null })} />
      <Text kind="caption">{load ? t('rpeMeaning', { meaning, load }) : meaning || t('rpeUnset')}</Text>
    </Column>
  );
}

/** The sport's own tables. */
function SportParts({ form, base }: { form: EntryForm; base: Session }): ReactNode {
  const user = useUser();
  const exercises = [...useRecords('exercise'), ...(base.performed?.exercises ?? [])];
  const { entry, change } = form;
  const parts = entryParts(entry);
  if (isRaceShaped(entry)) return <HyroxSplitsEditor form={form} />;
  return (
    <>
      {parts.has('score') && <ScoreEditor form={form} base={base} />}
      {parts.has('race') && entry.laps.length + entry.sets.length === 0 && (
        <Button icon="flag-checkered" label={t('addRace')} onPress={() => change(untimedRace(user))} />
      )}
      {parts.has('legs') && <LegsEditor form={form} />}
      {parts.has('sets') && <SetsEditor form={form} exercises={exercises} />}
      {parts.has('laps') && !isOneLap(entry) && <LapsEditor form={form} />}
    </>
  );
}

async function sessionOf(valid: Entry, base: Session, user: User): Promise<Session> {
  if (base.source !== 'device') {
    const session = sessionFromEntry(valid, base, user);
    if (!session.results || !session.title || session.performed) return session;
    const starters = await import('@multisport/shared/starters').catch(() => undefined);
    return starters ? withBenchmark(session, starters.STARTER_WORKOUTS) : session;
  }
  // Out of reach of the recording, the old sport's bests are dropped and none take their place.
  const route =
    valid.sport !== base.sport && base.routeId
      ? await fetchRoute(base.routeId).catch(() => undefined)
      : undefined;
  return correctedDeviceSession(valid, base, user, route?.points);
}

export interface EntryScreenProps {
  title: string;
  /** The Session to edit, or what a new one starts from. */
  base: Session;
  isStored: boolean;
  draftKey: string;
}

export function EntryScreen({ title, base, isStored, draftKey }: EntryScreenProps): ReactNode {
  const user = useUser();
  const form = useEntryForm(base, draftKey);
  const hasSaved = useRef(false);
  const { entry, change, errorAt } = form;
  const sports = useSportsInOrder();
  // First in the strip, so that it is in view.
  const [openedWith] = useState(entry.sport);
  const isDevice = base.source === 'device';
  const parts = entryParts(entry);

  const save = (): void =>
    form.submit(async (valid) => {
      if (hasSaved.current) return;
      hasSaved.current = true;
      saveRecord('session', await sessionOf(valid, base, user));
      // "Saved" must hold if the app is closed at once.
      await flushToDisk();
      if (!isStored) {
        router.replace(`/session/${base.id}`);
        showToast(t('saved'));
        return;
      }
      goBack();
      showUndo(t('saved'), () => saveRecord('session', base));
    });

  const footer = (
    <>
      {form.hasErrors && <Notice tone="bad" text={t('fixErrors')} />}
      <Button kind="main" label={t('saveSession')} onPress={save} />
    </>
  );
  return (
    <Screen width="form" title={title} footer={footer}>
      {form.isRestored && (
        <Notice text={t('draftRestored')} action={{ label: t('startOver'), onPress: form.startOver }} />
      )}
      <SportChips
        sports={[...new Set([openedWith, ...sports])]}
        value={entry.sport}
        onChange={(sport) => change({ sport })}
      />
      <TextField
        label={t('title')}
        placeholder={sessionTitle({ sport: entry.sport })}
        value={entry.title}
        error={errorAt('title')}
        onChange={(text) => change({ title: text })}
      />
      {isDevice ? <Notice text={t('deviceNote')} /> : <MainFields form={form} parts={parts} />}
      <EffortField form={form} base={base} />
      {!isDevice && <SportParts form={form} base={base} />}
      {!isDevice && <SensorFields form={form} parts={parts} />}
      <TextField
        multiline
        label={t('notes')}
        value={entry.notes}
        error={errorAt('notes')}
        onChange={(notes) => change({ notes })}
      />
    </Screen>
  );
}
