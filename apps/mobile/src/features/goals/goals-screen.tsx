import { MEASUREMENT_TYPES, type MeasurementType } from '@multisport/shared/goals';
import type { Goal, Measurement, Sport } from '@multisport/shared/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Chip, ChipGroup, Screen, Segments } from '@/components/ui';
import { goalText as t } from '@/i18n/en/goals';
import { useRecords, useUser } from '@/store';
import { GoalList } from './goal-list';
import { GoalSheet } from './goal-sheet';
import { MeasurementHistory } from './measurement-history';
import { MeasurementSheet } from './measurement-sheet';

const SECTIONS = ['goals', 'measurements'] as const;
const FIRST_METRIC_BY_SPORT: Record<Sport, string> = {
  gym: 'estimatedMax:back-squat',
  run: 'race:run-10k',
  bike: 'power:1200',
  swim: 'swimEffort:400',
  crossfit: 'estimatedMax:back-squat',
  hyrox: 'race:hyrox-full',
  functional: 'weekly:workouts',
  triathlon: 'race:tri-olympic',
};

/** `?add=<metric>` opens on a new goal of that metric. */
export function GoalsScreen(): ReactNode {
  const { add } = useLocalSearchParams<{ add?: string }>();
  const { units, sports } = useUser();
  const measurements = useRecords('measurement');
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('goals');
  const [type, setType] = useState<MeasurementType>('weight');
  const [goalStart, setGoalStart] = useState<Goal | string | undefined>(add);
  const [measuring, setMeasuring] = useState<{ measurement?: Measurement }>();
  const footer =
    section === 'goals' ? (
      <Button
        kind="main"
        icon="plus"
        label={t('addGoal')}
        onPress={() => setGoalStart(FIRST_METRIC_BY_SPORT[sports[0] ?? 'run'])}
      />
    ) : (
      <Button kind="main" icon="plus" label={t('addMeasurement')} onPress={() => setMeasuring({})} />
    );

  return (
    <Screen title={t('title')} footer={footer}>
      <Segments
        label={t('section')}
        value={section}
        onChange={setSection}
        options={SECTIONS.map((value) => ({ value, label: t(value) }))}
      />
      {section === 'goals' ? (
        <GoalList onEdit={setGoalStart} />
      ) : (
        <>
          <ChipGroup label={t('type')} scroll>
            {(Object.keys(MEASUREMENT_TYPES) as MeasurementType[]).map((id) => (
              <Chip key={id} label={t(id)} selected={id === type} onPress={() => setType(id)} />
            ))}
          </ChipGroup>
          <MeasurementHistory
            key={type}
            type={type}
            measurements={measurements}
            units={units}
            onEdit={(measurement) => setMeasuring({ measurement })}
          />
        </>
      )}
      {goalStart !== undefined && <GoalSheet start={goalStart} onClose={() => setGoalStart(undefined)} />}
      {measuring && <MeasurementSheet type={type} {...measuring} onClose={() => setMeasuring(undefined)} />}
    </Screen>
  );
}
