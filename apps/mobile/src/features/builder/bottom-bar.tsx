import type { ReactNode } from 'react';
import { Button, goBack, Row } from '@/components/ui';
import { AssignButton } from '@/features/coaching';
import { builderText as t } from '@/i18n/en/builder';
import { useEditor } from './editor';
import { readyWorkout, type Purpose } from './saving';

/** Each action takes its workout from `readyWorkout`, which says what is missing when there is none. */
export function BottomBar({ purpose }: { purpose: Purpose }): ReactNode {
  const editor = useEditor();
  const isOwnToPlace = !purpose.plan && !purpose.inProgram && !purpose.loan;
  return (
    <Row>
      <Button
        grow
        icon="plus"
        label={t('block')}
        aria-label={t('addMore')}
        onPress={() => editor.open({ kind: 'startingBlocks' })}
      />
      {isOwnToPlace && (
        <Button
          grow
          icon="calendar-outline"
          label={t('schedule')}
          onPress={() => readyWorkout(editor) && editor.open({ kind: 'schedule' })}
        />
      )}
      {isOwnToPlace && (
        <AssignButton
          subject={() => {
            const workout = readyWorkout(editor);
            return workout && { workout };
          }}
          onAssigned={() => {
            // Edits of a saved template are still to be saved or dropped.
            if (purpose.templateId) return;
            editor.forget();
            goBack();
          }}
        />
      )}
    </Row>
  );
}
