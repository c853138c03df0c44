import { draftTotals, hasUnpublished, type Caution, type RosterRow } from '@multisport/shared/coaching';
import { formatDecimal, shiftDate } from '@multisport/shared/units';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, type View } from 'react-native';
import { createStore } from 'zustand';
import { Button, Column, Icon, IconButton, Notice, Row, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { commonText, dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { newId } from '@/platform/ids';
import { useShortcuts } from '@/platform/shortcuts';
import { useCall } from '@/store';
import { useSurroundings } from '@/theme';
import { keptText, undoPublication } from '../data/publications';
import { timeText } from '../workout-wording';
import type { DraftEditor } from './use-draft';

const styles = StyleSheet.create({ wide: { flexDirection: 'row', alignItems: 'center' } });

interface HandOver {
  toId: string;
  published: Pick<RosterRow, 'athleteId' | 'name'> & { id: string };
}

/** Keeps the keyboard on Approve from one athlete to the next, and the last publish within reach of Undo. */
const handOver = createStore<{ pending?: HandOver; arrivedAtMs: number }>(() => ({ arrivedAtMs: 0 }));

const DOUBLE_TAP_MS = 400;

/** The next athlete's button appears under the finger, and a double tap must not publish their week unseen. */
const isSecondTap = (): boolean => Math.abs(Date.now() - handOver.getState().arrivedAtMs) < DOUBLE_TAP_MS;

const changeOf = (before: string, after: string): string =>
  before === after ? after : t('changedTo', { before, after });

function cautionText(caution: Caution): string {
  if (caution.kind === 'loadJump') return t('cautionLoad', caution);
  const days = caution.firsts.map(
    (first) => `${dateText(first, 'EEE')}–${dateText(shiftDate(first, 1), 'EEE')}`,
  );
  return t('cautionHard', { days: days.join(', ') });
}

interface DraftFooterProps {
  row: RosterRow;
  next: RosterRow | undefined;
  editor: DraftEditor;
  onOpen: (athleteId: string) => void;
  frame: RefObject<View | null>;
  isRosterReviewed: boolean;
  /** Given where the draft stands under the review. */
  onShowDraft: (() => void) | undefined;
}

/** The week's totals and cautions stay in view beside the button that publishes it. */
export function DraftFooter({
  row: { athleteId, name },
  next,
  editor,
  onOpen,
  frame,
  isRosterReviewed,
  onShowDraft,
}: DraftFooterProps): ReactNode {
  const { isWide } = useSurroundings();
  const { isBusy, failure, run } = useCall();
  const [kept, setKept] = useState('');
  const { draft, log, publicationId, saveFailure, undo } = editor;
  const { changeCount, before, after, cautions } = draftTotals(draft, log);
  const isPublished = publicationId !== null && !hasUnpublished(draft);
  const isCopy = changeCount === 0 && hasUnpublished(draft);

  const approveButton = useRef<View>(null);
  const [last] = useState(() => {
    const { pending } = handOver.getState();
    return pending?.toId === athleteId ? pending.published : undefined;
  });
  useEffect(() => {
    if (last) approveButton.current?.focus();
    handOver.setState({ pending: undefined, arrivedAtMs: last ? Date.now() : 0 });
  }, [last]);
  useShortcuts(frame, {
    r: () => editor.togglePreset('repeat'),
    p: () => editor.togglePreset('progress'),
    d: () => editor.togglePreset('deload'),
    i: () => editor.togglePreset('ill'),
    // Only Enter publishes, so that stray typing cannot.
    a: () => approveButton.current?.focus(),
  });

  const approve = async (): Promise<void> => {
    const id = newId();
    const left = keptText(await editor.publish(id));
    setKept(left);
    // What could not be published must be read before moving on.
    if (!next || left) return;
    handOver.setState({ pending: { toId: next.athleteId, published: { id, athleteId, name } } });
    onOpen(next.athleteId);
  };

  return (
    <>
      {last && !undo && !isPublished && (
        <Notice
          icon="check"
          text={t('published', last)}
          action={{
            label: t('undoPublish'),
            onPress: async () => (await undoPublication(last.id, last.athleteId)) && onOpen(last.athleteId),
          }}
        />
      )}
      {saveFailure && (
        <Notice
          tone="bad"
          text={t('notSaved', { reason: saveFailure })}
          action={{ label: commonText('retry'), onPress: editor.saveAgain }}
        />
      )}
      {failure && <Notice tone="bad" text={failure} />}
      {kept ? <Notice tone="caution" text={kept} /> : null}
      <Column gap="sm" style={isWide && styles.wide}>
        <Column gap="none" grow={isWide} role="status" aria-label={t('totals')}>
          {cautions.map((caution) => (
            <Row key={caution.kind} gap="xs">
              <Icon name="alert-outline" size={14} tone="caution" />
              <Text kind="caption" tone="caution" grow>
                {cautionText(caution)}
              </Text>
            </Row>
          ))}
          <Text kind="caption">
            {joinParts(
              isPublished
                ? t('isPublished')
                : isCopy
                  ? t('sameAsLastWeek')
                  : t('changes', { count: changeCount }),
              isPublished && isRosterReviewed && t('allReviewed'),
              t('timeTotal', { value: changeOf(timeText(before.durationSec), timeText(after.durationSec)) }),
              t('loadTotal', { value: changeOf(formatDecimal(before.load), formatDecimal(after.load)) }),
            )}
          </Text>
        </Column>
        {isPublished ? (
          <Row>
            <Button
              tall
              grow={!isWide}
              label={t('undoPublish')}
              onPress={() => undoPublication(publicationId, athleteId)}
            />
            {next && (
              <Button
                kind="main"
                grow={!isWide}
                label={t('nextAthlete')}
                onPress={() => onOpen(next.athleteId)}
              />
            )}
          </Row>
        ) : (
          <Row>
            {onShowDraft && (
              <IconButton
                icon="arrow-collapse-down"
                tone="softInk"
                label={t('showDraft')}
                onPress={onShowDraft}
              />
            )}
            {undo && <Button tall label={commonText('undo')} aria-label={t('undoEdit')} onPress={undo} />}
            <Button
              kind="main"
              grow={!isWide}
              ref={approveButton}
              label={t(next ? 'approveNext' : 'approve')}
              busy={isBusy}
              onPress={() => (isSecondTap() ? undefined : run(approve))}
            />
          </Row>
        )}
      </Column>
    </>
  );
}
