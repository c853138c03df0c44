import { climbQuantity, firstKmOffBikeSec } from '@multisport/shared/logbook';
import type { Athlete, Lap, RoutePoint, Session } from '@multisport/shared/records';
import { splitsOf, type Split } from '@multisport/shared/streams';
import { isTimedLap, lapsSecPerM } from '@multisport/shared/training';
import {
  formatClock,
  formatDecimal,
  formatDistance,
  METRES_PER,
  paceQuantity,
  quantityText,
  roadUnitOf,
} from '@multisport/shared/units';
import { isEnduranceSport } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { Meter } from '@/components/charts';
import { Card, Section, Segments, Text } from '@/components/ui';
import { exerciseName } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { legNames } from '../set-wording';
import { Table, type TableColumn } from './table';

interface SplitsProps {
  session: Session;
  athlete: Athlete;
  points: readonly RoutePoint[];
}

type Cut = 'laps' | 'km' | 'mi';
type Stretch = Lap & Partial<Split>;

const whole = (value: number | undefined): string | undefined => (value ? formatDecimal(value) : undefined);
const speedOf = (lap: Lap): number => 1 / (lapsSecPerM([lap]) ?? Infinity);

function stretchColumns(
  cut: Cut,
  rows: readonly Stretch[],
  session: Session,
  athlete: Athlete,
): TableColumn<Stretch>[] {
  const { sport, pool } = session;
  const units = cut === 'laps' ? athlete.units : cut === 'mi' ? 'imperial' : 'metric';
  const contextOf = (lap: Lap) => ({ sport: lap.sport ?? sport, pool, units });
  const isOneSport = rows.every((lap) => (lap.sport ?? sport) === sport);
  const paceOf = (lap: Lap): string | undefined => {
    if (!isTimedLap(lap) || lap.role === 'transition') return undefined;
    const pace = paceQuantity(1 / speedOf(lap), contextOf(lap));
    return isOneSport ? pace.value : quantityText(pace);
  };
  const sensors: TableColumn<Stretch>[] = [
    { heading: t('hrShort'), cell: (lap) => whole(lap.avgHr), share: 0.7 },
    { heading: t('wattsShort'), cell: (lap) => whole(lap.avgWatts), share: 0.7 },
  ];
  const pace = {
    heading: isOneSport ? paceQuantity(1, { sport, pool, units }).unit : t('pace'),
    cell: paceOf,
    share: isOneSport ? 1 : 1.8,
  };
  if (cut === 'laps') {
    return [
      { heading: t('lap'), cell: (_, index) => index + 1, share: 0.6, isLeft: true },
      {
        heading: t('distance'),
        cell: (lap) => lap.distanceM && formatDistance(lap.distanceM, contextOf(lap)),
        share: 1.5,
      },
      {
        heading: t('time'),
        cell: (lap) => !lap.estimated && formatClock(lap.durationSec),
        share: 1.2,
        isStrong: true,
      },
      pace,
      ...sensors,
      {
        heading: t(sport === 'swim' ? 'strokes' : 'rpm'),
        cell: (lap) => whole(sport === 'swim' ? lap.strokes : sport === 'bike' ? lap.avgCadence : 0),
        share: sport === 'swim' ? 1.3 : 0.7,
      },
    ];
  }
  const fastest = rows.reduce((best, lap) => Math.max(best, speedOf(lap)), 0);
  const levelText = ({ elevationChangeM: metres }: Stretch): string | undefined =>
    metres === undefined
      ? undefined
      : `${metres < 0 ? '−' : metres > 0 ? '+' : ''}${climbQuantity(Math.abs(metres), units).value}`;
  return [
    {
      heading: cut,
      cell: (lap, index) => formatDecimal(index + (lap.distanceM ?? 0) / METRES_PER[cut], 1),
      share: 0.7,
      isLeft: true,
    },
    { ...pace, isStrong: true, isLeft: true },
    // Cubed, or splits a few seconds apart would look alike.
    {
      heading: '',
      cell: (lap) => <Meter value={speedOf(lap) ** 3} max={fastest ** 3} tone={sport} />,
      share: 2.2,
    },
    { heading: t('elevationShort'), cell: levelText, share: 0.8 },
    ...sensors,
  ];
}

/** The laps, and for a recording on land its kilometres and miles. */
export function SplitsSection({
  session,
  athlete,
  points,
  laps,
}: SplitsProps & { laps: readonly Lap[] }): ReactNode {
  const ownUnit = roadUnitOf(athlete.units);
  const isCuttable =
    points.length > 0 && session.sport !== 'swim' && !session.legs && splitsOf(points, 1000).length > 1;
  const cuts: Cut[] = [
    ...(laps.length > 1 ? ['laps' as const] : []),
    ...(isCuttable ? ([ownUnit, ownUnit === 'km' ? 'mi' : 'km'] as const) : []),
  ];
  const [chosen, setChosen] = useState<Cut>();
  const cut = chosen ?? cuts[0];
  if (!cut) return null;
  const rows = cut === 'laps' ? laps : splitsOf(points, METRES_PER[cut]);
  return (
    <Section title={t(isCuttable ? 'splits' : 'laps')}>
      <Card gap="sm">
        {cuts.length > 1 && (
          <Segments
            label={t('splits')}
            options={cuts.map((value) => ({ value, label: t(value) }))}
            value={cut}
            onChange={setChosen}
          />
        )}
        <Table label={t(cut)} rows={rows} columns={stretchColumns(cut, rows, session, athlete)} />
      </Card>
    </Section>
  );
}

export function LegsSection({ session, athlete, points }: SplitsProps): ReactNode {
  const { legs = [], laps = [], pool } = session;
  // Legs that were added up from the plan's estimates have no times of their own.
  if (legs.length === 0 || laps.some((lap) => lap.estimated)) return null;
  const names = legNames(legs);
  const firstKmSec = firstKmOffBikeSec(session, points);
  const rows = legs.map((leg) => ({
    ...leg,
    context: isEnduranceSport(leg.sport) && { sport: leg.sport, pool, units: athlete.units },
  }));
  return (
    <Section title={t('legs')}>
      <Card gap="sm">
        <Table
          label={t('legs')}
          rows={rows}
          columns={[
            { heading: t('leg'), cell: (_, index) => names[index], share: 0.8, isLeft: true, isStrong: true },
            {
              heading: t('distance'),
              cell: ({ distanceM, context }) => context && distanceM && formatDistance(distanceM, context),
              share: 1.3,
            },
            {
              heading: t('time'),
              cell: ({ durationSec }) => durationSec && formatClock(durationSec),
              share: 1.2,
              isStrong: true,
            },
            {
              heading: t('pace'),
              cell: ({ distanceM, durationSec, context }) =>
                context &&
                distanceM &&
                durationSec &&
                quantityText(paceQuantity(durationSec / distanceM, context)),
              share: 1.8,
            },
            { heading: t('hrShort'), cell: ({ avgHr }) => whole(avgHr), share: 0.75 },
          ]}
        />
        {firstKmSec !== undefined && (
          <Text kind="caption">{t('firstKm', { time: formatClock(firstKmSec) })}</Text>
        )}
      </Card>
    </Section>
  );
}

export function HyroxSplitsSection({ session: { setsLogged, laps = [] } }: { session: Session }): ReactNode {
  return (
    <Section title={t('raceSplits')}>
      <Card>
        <Table
          label={t('raceSplits')}
          rows={setsLogged.map((set, index) => ({ set, run: laps[index] }))}
          columns={[
            {
              heading: t('round'),
              cell: ({ set }, index) =>
                t('roundLine', { number: index + 1, name: exerciseName(set.exerciseId) }),
              share: 2.6,
              isLeft: true,
            },
            {
              heading: t('runDistance'),
              cell: ({ run }) => run && isTimedLap(run) && formatClock(run.durationSec),
              isStrong: true,
            },
            {
              heading: t('station'),
              cell: ({ set }) => set.durationSec && formatClock(set.durationSec),
              isStrong: true,
            },
          ]}
        />
      </Card>
    </Section>
  );
}
