import { zodResolver } from '@hookform/resolvers/zod';
import { markKey, POWER_WINDOWS_SEC, RUN_EFFORTS_M, SWIM_EFFORTS_M } from '@multisport/shared/bests';
import {
  goalEntrySchema,
  MEASUREMENT_TYPES,
  readGoalMetric,
  WEEKLY_FIGURES,
  type GoalEntry,
} from '@multisport/shared/goals';
import type { Goal } from '@multisport/shared/records';
import { shiftDate } from '@multisport/shared/units';
import { DISCIPLINES, RACES } from '@multisport/shared/weeks';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  Button,
  Chip,
  ChipGroup,
  DateField,
  Divider,
  Row,
  Sheet,
  showUndo,
  TextField,
} from '@/components/ui';
import { ExercisePicker } from '@/features/library';
import { commonText } from '@/i18n';
import { goalText as t } from '@/i18n/en/goals';
import { newId } from '@/platform/ids';
import { removeRecords, saveRecord, useRecords, useToday, useUser } from '@/store';
import { metricName } from './goal-wording';
import { TargetField } from './target-field';

const USUAL_DAYS_AHEAD = 84;

const METRICS_BY_KIND = {
  race: Object.keys(RACES).map((id) => `race:${id}`),
  lift: ['back-squat', 'bench-press', 'deadlift', 'overhead-press'].map((id) => markKey('estimatedMax', id)),
  effort: [
    ...RUN_EFFORTS_M.map((metres) => markKey('runEffort', metres)),
    ...SWIM_EFFORTS_M.map((metres) => markKey('swimEffort', metres)),
    ...POWER_WINDOWS_SEC.map((seconds) => markKey('power', seconds)),
    ...DISCIPLINES.map((sport) => markKey('longest', sport)),
  ],
  weekly: WEEKLY_FIGURES.map((figure) => `weekly:${figure}`),
  measurement: Object.keys(MEASUREMENT_TYPES),
  own: [],
} satisfies Record<string, string[]>;
type Kind = keyof typeof METRICS_BY_KIND;

function kindOf(metric: string): Kind {
  const aim = readGoalMetric(metric);
  if (aim.kind !== 'mark') return aim.kind;
  return aim.mark === 'estimatedMax' ? 'lift' : 'effort';
}

interface GoalSheetProps {
  /** The one to edit, or the metric to start a new one on. */
  start: Goal | string;
  onClose: () => void;
}

export function GoalSheet({ start, onClose }: GoalSheetProps): ReactNode {
  const user = useUser();
  const today = useToday();
  const exercises = useRecords('exercise');
  const goal = typeof start === 'string' ? undefined : start;
  const firstMetric = typeof start === 'string' ? start : start.metric;
  const [kind, setKind] = useState(kindOf(firstMetric));
  const [isPickingLift, setPickingLift] = useState(false);
  const { control, handleSubmit, setValue } = useForm<GoalEntry>({
    resolver: zodResolver(goalEntrySchema(goal && goal.dueDate < today ? goal.dueDate : today, user.units)),
    defaultValues: {
      metric: firstMetric,
      target: goal?.target || null,
      dueDate: goal?.dueDate ?? shiftDate(today, USUAL_DAYS_AHEAD),
      title: goal?.title,
    },
  });
  const metric = useWatch({ control, name: 'metric' });

  const chooseMetric = (next: string): void => {
    setValue('metric', next);
    // A target means nothing in another metric's unit.
    if (next.split(':')[0] !== metric.split(':')[0] || kind === 'weekly' || next.startsWith('longest'))
      setValue('target', null);
  };
  const save = (status: Goal['status']): (() => Promise<void>) =>
    handleSubmit(({ target, title, ...entry }) => {
      const raceName = kind === 'race' ? title?.trim() || undefined : undefined;
      saveRecord('goal', {
        id: newId(),
        userId: user.id,
        startDate: today,
        ...goal,
        ...entry,
        target: target ?? 0,
        title: raceName,
        status,
      });
      onClose();
    });
  const remove = (removed: Goal): void => {
    removeRecords('goal', [removed.id]);
    showUndo(t('goalDeleted'), () => saveRecord('goal', removed));
    onClose();
  };
  const footer = (
    <Row>
      {goal && <Button kind="danger" tall label={commonText('delete')} onPress={() => remove(goal)} />}
      <Button kind="main" grow label={commonText('save')} onPress={save(goal?.status ?? 'active')} />
    </Row>
  );

  return (
    <Sheet title={t(goal ? 'editGoal' : 'addGoal')} onClose={onClose} footer={footer}>
      <ChipGroup label={t('kind')}>
        {(Object.keys(METRICS_BY_KIND) as Kind[]).map((id) => (
          <Chip
            key={id}
            label={t(`kind${id}`)}
            selected={id === kind}
            onPress={() => {
              if (id === kind) return;
              setKind(id);
              chooseMetric(METRICS_BY_KIND[id][0] ?? '');
            }}
          />
        ))}
      </ChipGroup>
      <Divider />
      {kind === 'own' ? (
        <Controller
          control={control}
          name="metric"
          render={({ field, fieldState }) => (
            <TextField {...field} label={t('ownMetric')} error={fieldState.error?.message} />
          )}
        />
      ) : (
        <ChipGroup label={t('metric')}>
          {[...new Set([...METRICS_BY_KIND[kind], metric])].map((id) => (
            <Chip
              key={id}
              label={metricName(id, exercises)}
              selected={id === metric}
              onPress={() => chooseMetric(id)}
            />
          ))}
          {kind === 'lift' && (
            <Chip icon="magnify" label={t('chooseLift')} onPress={() => setPickingLift(true)} />
          )}
        </ChipGroup>
      )}
      {kind === 'race' && (
        <Controller
          control={control}
          name="title"
          render={({ field, fieldState }) => (
            <TextField {...field} label={t('raceName')} error={fieldState.error?.message} />
          )}
        />
      )}
      <Controller
        control={control}
        name="target"
        render={({ field, fieldState }) => (
          <TargetField
            {...field}
            value={field.value ?? undefined}
            onChange={(target) => field.onChange(target ?? null)}
            metric={kind === 'own' ? '' : metric}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="dueDate"
        render={({ field: { value, onChange }, fieldState }) => (
          <DateField
            label={t(kind === 'race' ? 'raceDate' : 'dueDate')}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {goal && kind === 'own' && (
        <Button
          label={t(goal.status === 'met' ? 'markOpen' : 'markMet')}
          onPress={save(goal.status === 'met' ? 'active' : 'met')}
        />
      )}
      {isPickingLift && (
        <ExercisePicker
          sport="gym"
          onPick={([lift]) => lift && chooseMetric(markKey('estimatedMax', lift.id))}
          onClose={() => setPickingLift(false)}
        />
      )}
    </Sheet>
  );
}
