import {
  duplicateStep,
  moveStep,
  placeBeside,
  removeStep,
  replaceStep,
  SET_REST,
  stepAt,
  stepOptions,
  stepSchemaAt,
  type StepPlace,
} from '@multisport/shared/editing';
import { LIMITS, type Step } from '@multisport/shared/records';
import { useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { useLiveForm } from '@/components/live-form';
import {
  Button,
  Chip,
  ChipGroup,
  IconButton,
  Row,
  Section,
  Sheet,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { exerciseName } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { builderText as t } from '@/i18n/en/builder';
import { workoutText } from '@/i18n/en/workout-view';
import { AmountFields } from './amount-fields';
import { useEditor, useEditorState } from './editor';
import { bindNumber, BoundDuration } from './form-fields';
import { LoadFields } from './load-fields';
import { useMoreOptions } from './more-options';
import { SizeLine } from './summary';
import { SubjectFields } from './subject-fields';
import { TargetFields } from './target-fields';

type IfValid = (proceed: () => void) => void;

function StepActions({ place, ifValid }: { place: StepPlace; ifValid: IfValid }): ReactNode {
  const editor = useEditor();
  const mover = (direction: 1 | -1) => {
    const to = placeBeside(editor.workout, place, direction);
    const move = (): void => {
      if (to && editor.edit((workout) => moveStep(workout, place, to))) editor.open(undefined);
    };
    return { disabled: !to, onPress: () => ifValid(move) };
  };
  const duplicate = (): void => {
    if (editor.edit((workout) => duplicateStep(workout, place)))
      editor.open({ kind: 'step', place: { ...place, step: place.step + 1 } });
  };
  return (
    <Row>
      <IconButton
        icon="trash-can-outline"
        tone="bad"
        fill="field"
        size={20}
        label={commonText('delete')}
        onPress={() => editor.remove(t('stepDeleted'), (workout) => removeStep(workout, place))}
      />
      {place.step !== SET_REST && (
        <>
          <IconButton
            icon="content-copy"
            fill="field"
            size={20}
            label={t('duplicate')}
            onPress={() => ifValid(duplicate)}
          />
          <IconButton icon="arrow-up" fill="field" size={20} label={t('moveUp')} {...mover(-1)} />
          <IconButton icon="arrow-down" fill="field" size={20} label={t('moveDown')} {...mover(1)} />
        </>
      )}
      <Button
        kind="main"
        tall={false}
        grow
        label={commonText('done')}
        onPress={() => ifValid(() => editor.open(undefined))}
      />
    </Row>
  );
}

function StepForm({ place, step, ref }: { place: StepPlace; step: Step; ref: Ref<IfValid> }): ReactNode {
  const editor = useEditor();
  const [workout] = useState(editor.workout);
  const exercises = useEditorState((state) => state.workout.exercises);
  const form = useLiveForm(step, stepSchemaAt(workout, place), (edited) =>
    editor.edit((current) => replaceStep(current, place, edited), 'step'),
  );
  const { value, change, whenValid } = form;
  useImperativeHandle(ref, () => (proceed) => whenValid(proceed)(), [whenValid]);
  const more = useMoreOptions();
  // From the step as it was opened, so that a field stays on offer while it is empty.
  const { sport } = value;
  const options = useMemo(() => stepOptions({ ...step, sport }, workout), [step, sport, workout]);
  const setting = { sport: workout.sport, pool: workout.pool, exercises };
  const parts = { form, options, setting };
  const isBetweenSets = place.step === SET_REST;

  return (
    <>
      <SizeLine />
      <SubjectFields {...parts} />
      <AmountFields
        {...parts}
        hasScheme={workout.blocks[place.block]?.repScheme !== undefined}
        hasSets={options.hasRest && !isBetweenSets}
      />
      {more.shows(step.open ?? (value.kind === 'exercise' && workout.sport === 'gym')) && (
        <SwitchRow
          label={t(value.kind === 'exercise' ? 'maxReps' : 'endsOnTap')}
          value={value.open === true}
          onChange={(open) => change({ open: open || undefined })}
        />
      )}
      {options.hasLoad && <LoadFields {...parts} />}
      <TargetFields
        {...parts}
        offersTargets={more.shows(step.targets ?? (value.kind === 'interval' || workout.sport === 'gym'))}
      />
      {options.hasRest && !isBetweenSets && (
        <Row top>
          <BoundDuration
            bareUnit="s"
            label={t('restAfter')}
            placeholder={t('none')}
            {...bindNumber(form, 'restSec')}
          />
          {options.hasSendOff && (
            <BoundDuration
              bareUnit="s"
              label={t(options.sport === 'swim' ? 'sendOff' : 'every')}
              placeholder={t('none')}
              {...bindNumber(form, 'everySec')}
            />
          )}
        </Row>
      )}
      {options.roles.length > 1 && more.shows(step.role) && (
        <Section title={t('role')}>
          <ChipGroup label={t('role')}>
            {[undefined, ...options.roles].map((role) => (
              <Chip
                key={role ?? ''}
                label={role ? workoutText(role) : t('work')}
                selected={role === value.role}
                onPress={() => change({ role })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      {more.shows(step.note) && (
        <TextField
          label={t('note')}
          maxLength={LIMITS.noteChars}
          value={value.note}
          error={form.errorAt('note')}
          onChange={(note) => change({ note: note || undefined })}
        />
      )}
      {more.button}
    </>
  );
}

/** The form is a child of its own, so that a keystroke does not draw the sheet around it again. */
export function StepSheet({ place }: { place: StepPlace }): ReactNode {
  const editor = useEditor();
  const [step] = useState(stepAt(editor.workout, place));
  const ifValid = useRef<IfValid>(null);
  const name = useEditorState(({ workout }) =>
    exerciseName(stepAt(workout, place)?.exerciseId, workout.exercises),
  );
  if (!step) return null;

  const kind =
    place.step === SET_REST ? 'betweenSets' : step.role === 'transition' ? 'transition' : step.kind;
  return (
    <Sheet
      title={kind === 'exercise' ? name : t(kind)}
      onClose={() => editor.open(undefined)}
      footer={<StepActions place={place} ifValid={(proceed) => ifValid.current?.(proceed)} />}
    >
      <StepForm ref={ifValid} place={place} step={step} />
    </Sheet>
  );
}
