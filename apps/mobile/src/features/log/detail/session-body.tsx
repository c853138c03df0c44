import { bodyweightKgOn } from '@multisport/shared/bests';
import type { ExerciseFacts } from '@multisport/shared/exercises';
import { isRaceShaped, sessionFigures } from '@multisport/shared/logbook';
import type { Athlete, Measurement, PlannedWorkout, Session } from '@multisport/shared/records';
import { compareToPlan, workoutToCompare } from '@multisport/shared/review';
import { hasPosition } from '@multisport/shared/streams';
import { isTimedLap, joinLegSessions, sessionDate } from '@multisport/shared/training';
import type { ReactNode } from 'react';
import { Card, Column, Notice, Section, Text } from '@/components/ui';
import { joinParts, workoutTitle } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { logText as t } from '@/i18n/en/log';
import { sourceCredit } from '@/i18n/sources';
import { PlanComparison } from '../comparison/plan-comparison';
import { HeadlineFigures, OtherFigures } from './figure-grid';
import { RouteCard } from './route-card';
import { RecordsSection, ScoreCards } from './score-section';
import { SetsSection } from './sets-section';
import { HyroxSplitsSection, LegsSection, SplitsSection } from './splits-section';
import { StreamCharts } from './stream-charts';
import { useRecording } from './use-recording';
import { ZonesSection } from './zones-section';

export interface SessionBodyProps {
  session: Session;
  /** Whose Session it is, with the reader's units. */
  athlete: Athlete;
  /** The plan that it completes. */
  plan?: PlannedWorkout;
  /** All that plan's Sessions, where a triathlon was recorded leg by leg. */
  legSessions?: readonly Session[];
  /** The athlete's own exercises. */
  exercises?: readonly ExerciseFacts[];
  measurements?: readonly Measurement[];
  /** The athlete's whole history. Without it no record is claimed. */
  history?: readonly Session[];
  /** Opens the route's replay, which is otherwise that of the account's own Session. */
  onReplay?: () => void;
  /** Questions for the reader, shown under the headline. */
  children?: ReactNode;
}

const NONE: readonly never[] = [];

/** Everything about one Session. It changes nothing, so a coach can be shown an athlete's. */
export function SessionBody({
  session,
  athlete,
  plan,
  legSessions = NONE,
  exercises: own = NONE,
  measurements = NONE,
  history,
  onReplay,
  children,
}: SessionBodyProps): ReactNode {
  const { points, failure, retry } = useRecording(session);
  const exercises = [...own, ...(session.performed?.exercises ?? [])];
  const figures = sessionFigures(session, athlete.units, exercises);
  const [firstLeg, ...laterLegs] = legSessions;
  const compared = firstLeg && laterLegs.length > 0 ? joinLegSessions([firstLeg, ...laterLegs]) : session;
  const credit = sourceCredit(session);
  const workout = workoutToCompare(compared, plan);
  const { laps = [], setsLogged } = session;
  const hasRaceSplits =
    isRaceShaped({ laps, sets: setsLogged }) &&
    (laps.some(isTimedLap) || setsLogged.some((set) => set.durationSec));
  // Laps that answer the plan's steps are in the comparison already, and a lap for each leg is in the legs.
  const areLapsShown =
    laps.length === session.legs?.length ||
    isRaceShaped({ laps, sets: setsLogged }) ||
    (workout === session.performed && laps.every((lap) => lap.stepKey));

  return (
    <Column gap="lg">
      <HeadlineFigures figures={figures} session={session} />
      {children}
      <ScoreCards session={session} athlete={athlete} history={history} />
      <OtherFigures figures={figures} session={session} />
      {credit ? <Text kind="caption">{credit}</Text> : null}
      {session.notes ? (
        <Section title={t('notes')}>
          <Card>
            <Text selectable>{session.notes}</Text>
          </Card>
        </Section>
      ) : null}
      {(session.metrics?.hasPositions || points.some(hasPosition)) && (
        <RouteCard session={session} points={points} onReplay={onReplay} />
      )}
      <RecordsSection
        session={session}
        athlete={athlete}
        history={history}
        exercises={exercises}
        measurements={measurements}
      />
      {workout && (
        <Section
          title={joinParts(t('againstPlan'), workout.title !== session.title && workoutTitle(workout))}
        >
          <PlanComparison
            review={compareToPlan(workout, compared, athlete)}
            athlete={athlete}
            exercises={exercises}
          />
        </Section>
      )}
      <LegsSection session={compared} athlete={athlete} points={compared === session ? points : NONE} />
      {hasRaceSplits ? (
        <HyroxSplitsSection session={session} />
      ) : (
        <SetsSection
          sets={setsLogged}
          athlete={athlete}
          exercises={exercises}
          bodyweightKg={bodyweightKgOn(sessionDate(session, athlete.timeZone), measurements)}
        />
      )}
      {failure && (
        <Notice
          tone="caution"
          text={t('recordingMissing', { reason: failure })}
          action={{ label: commonText('retry'), onPress: retry }}
        />
      )}
      <SplitsSection session={session} athlete={athlete} points={points} laps={areLapsShown ? NONE : laps} />
      <ZonesSection session={session} />
      <StreamCharts session={session} athlete={athlete} points={points} />
    </Column>
  );
}
