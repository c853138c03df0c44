import {
  currentDraft,
  DRAFT_WORKOUTS,
  withoutPreset,
  withPreset,
  type DraftContext,
  type DraftReply,
  type Preset,
  type PublishReply,
  type RosterRow,
  type WeekDraft,
} from '@multisport/shared/coaching';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showToast } from '@/components/ui';
import { coachingText as t } from '@/i18n/en/coaching';
import { newId } from '@/platform/ids';
import { describeApiError } from '@/store';
import { cache, callAthlete, refresh } from '../data/cache';
import { draftKey, draftWeekStart, useSavedDraft, type AthleteLog, type Fetched } from '../data/queries';
import { dropUnsent, keepUnsent, sendUnsent } from '../data/unsent-drafts';

export interface DraftEditor {
  log: AthleteLog;
  draft: WeekDraft;
  context: DraftContext;
  publicationId: string | null;
  /** Why the last edit has not reached the server. */
  saveFailure: string | undefined;
  edit: (next: WeekDraft) => void;
  /** Applies it, or turns it off where it is on. */
  togglePreset: (preset: Preset) => void;
  saveAgain: () => void;
  /** Absent with no edit to take back. */
  undo: (() => void) | undefined;
  publish: (id: string) => Promise<PublishReply>;
}

const newIds = (): string[] => Array.from({ length: DRAFT_WORKOUTS }, () => newId());

/** The copies of last week keep their ids while the calendar changes under them. */
function idsInTurn(ids: readonly string[]): () => string {
  const left = [...ids];
  return () => left.pop() ?? newId();
}

/** Each edit shows at once and is kept on the device until the server has it. Saves and the publish go out in order. */
export function useDraft(
  row: RosterRow,
  log: AthleteLog | undefined,
): { saved: Fetched<DraftReply>; editor?: DraftEditor } {
  const { athleteId } = row;
  const weekStart = draftWeekStart(row);
  const saved = useSavedDraft(row);
  const [own, setOwn] = useState(() => ({ weekStart, ids: newIds(), earlier: [] as WeekDraft[] }));
  if (own.weekStart !== weekStart) setOwn({ weekStart, ids: newIds(), earlier: [] });
  const scope = { id: athleteId };
  const saving = useMutation({ scope, mutationFn: sendUnsent }, cache);
  const { mutate: send } = saving;
  const isLoaded = saved.data !== undefined;
  useEffect(() => {
    if (isLoaded) send({ athleteId, weekStart });
  }, [isLoaded, send, athleteId, weekStart]);
  const publishing = useMutation(
    {
      scope,
      mutationFn: (request: { id: string; draft: WeekDraft }) =>
        callAthlete<PublishReply>('POST', athleteId, '/publish', request),
    },
    cache,
  );
  if (!log || !saved.data) return { saved };

  const { publicationId } = saved.data;
  const context = { weekStart, today: log.today, plans: log.plans, newId };
  // A week that was published empty stays empty.
  const stored = saved.data.draft ?? (publicationId ? { weekStart, items: [] } : null);
  const draft = currentDraft(stored, { ...context, newId: idsInTurn(own.ids) });
  const previous = own.earlier.at(-1);

  const save = (next: WeekDraft, earlier: WeekDraft[]): void => {
    cache.setQueryData<DraftReply>(draftKey(row), { draft: next, publicationId });
    setOwn({ ...own, earlier });
    keepUnsent(athleteId, next, publicationId);
    send({ athleteId, weekStart });
  };
  const edit = (next: WeekDraft): void =>
    next.items.length > DRAFT_WORKOUTS
      ? showToast(t('weekFull', { count: DRAFT_WORKOUTS }))
      : save(next, [...own.earlier, draft]);
  const editor: DraftEditor = {
    log,
    draft,
    context,
    publicationId,
    saveFailure: saving.error ? describeApiError(saving.error).message : undefined,
    edit,
    togglePreset: (preset) =>
      edit(
        draft.preset === preset
          ? withoutPreset(draft)
          : withPreset(draft, preset, { ...context, athlete: log.athlete }),
      ),
    saveAgain: () => send({ athleteId, weekStart }),
    undo: previous && (() => save(previous, own.earlier.slice(0, -1))),
    async publish(id) {
      const reply = await publishing.mutateAsync({ id, draft });
      dropUnsent({ athleteId, weekStart });
      cache.setQueryData<DraftReply>(draftKey(row), { draft: null, publicationId: id });
      setOwn({ ...own, earlier: [] });
      saving.reset();
      void refresh(athleteId);
      return reply;
    },
  };
  return { saved, editor };
}
