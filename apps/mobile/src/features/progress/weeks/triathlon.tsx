import { formatClock, formatDistance, paceQuantity, quantityText } from '@multisport/shared/units';
import {
  DISCIPLINES,
  TRIATHLON_LEGS_M,
  type Brick,
  type Lane,
  type TriathlonDistance,
  type TriathlonWeek,
} from '@multisport/shared/weeks';
import { isEnduranceSport } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Meter } from '@/components/charts';
import { Chip, ChipGroup, Column, Row, Tag, Tappable, Text } from '@/components/ui';
import { joinParts, SportIcon, sportName } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { progressText } from '@/i18n/en/progress';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { space, TARGET_SIZE } from '@/theme';
import { hoursScale } from '../figure-wording';
import { Gap, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { DaysPanel } from '../week-charts';
import { WeekSessions } from '../week-sessions';
import { sportLook } from './overview';

const USUAL_DISTANCES: readonly TriathlonDistance[] = ['tri-sprint', 'tri-olympic', 'tri-half', 'tri-full'];
const styles = StyleSheet.create({ brick: { minHeight: TARGET_SIZE, gap: space.xs } });

function LaneRow({ lane, raceM, races }: { lane: Lane; raceM: number; races: number }): ReactNode {
  const { units } = useViewer().log.athlete;
  const { sport, durationSec, plannedSec, distanceM, longestM, plannedLongestM } = lane;
  const hours = hoursScale();
  const distance = (metres: number): string => formatDistance(metres, { sport, units });
  const race = distance(raceM);
  return (
    <Column gap="sm" accessible role="group" aria-label={sportName(sport)}>
      <Row>
        <SportIcon sport={sport} />
        <Text kind="strong" grow>
          {joinParts(sportName(sport), distanceM && distance(distanceM))}
        </Text>
        <Text kind="lead">
          {hours.format(durationSec)}
          <Text kind="caption">{` ${hours.unit} ${plannedSec > 0 ? progressText('ofPlanned', { amount: hours.format(plannedSec) }) : ''}`}</Text>
        </Text>
      </Row>
      <Meter
        value={longestM ?? 0}
        planned={plannedLongestM}
        max={races * raceM}
        mark={raceM}
        tone={sport}
        hasTrack
      />
      <Text kind="caption">
        {longestM
          ? t('longestOfRace', {
              longest: distance(longestM),
              percent: Math.round((100 * longestM) / raceM),
              race,
            })
          : t('noLongest', { race })}
      </Text>
    </Column>
  );
}

function Lanes({ week: { lanes, race, sessionsWithoutLegs } }: { week: TriathlonWeek }): ReactNode {
  const [chosen, setChosen] = useState<TriathlonDistance>();
  const goalDistance = race && (race.raceId as TriathlonDistance);
  const distance = chosen ?? goalDistance ?? 'tri-olympic';
  const legsM = TRIATHLON_LEGS_M[distance];
  // One scale for the three, so that the race distance is one line down the lanes.
  const races = Math.max(
    1.25,
    ...lanes.map(
      ({ sport, longestM = 0, plannedLongestM = 0 }) => Math.max(longestM, plannedLongestM) / legsM[sport],
    ),
  );
  return (
    <Panel
      title={t('lanes')}
      action={
        race && <Tag label={t('raceIn', { count: race.weeksLeft })} icon="flag-checkered" tone="triathlon" />
      }
    >
      <ChipGroup label={t('raceDistance')}>
        {[
          ...new Set([...(goalDistance === 'tri-super-sprint' ? [goalDistance] : []), ...USUAL_DISTANCES]),
        ].map((id) => (
          <Chip
            key={id}
            label={t(id)}
            tone="triathlon"
            selected={id === distance}
            onPress={() => setChosen(id)}
          />
        ))}
      </ChipGroup>
      <Column gap="lg">
        {lanes.map((lane) => (
          <LaneRow key={lane.sport} lane={lane} raceM={legsM[lane.sport]} races={races} />
        ))}
      </Column>
      <Text kind="caption">{t('laneKey')}</Text>
      {sessionsWithoutLegs > 0 && <Gap text={t('withoutLegs', { count: sessionsWithoutLegs })} />}
    </Panel>
  );
}

function BrickRow({ brick }: { brick: Brick }): ReactNode {
  const { log, onOpenSession } = useViewer();
  const { units } = log.athlete;
  const { session, date, legs, t1Sec, t2Sec, offBikeSecPerKm } = brick;
  return (
    <Tappable onPress={() => onOpenSession(session)} style={styles.brick}>
      <Row wrap gap="md">
        {legs.map(
          ({ sport, distanceM, durationSec }, index) =>
            isEnduranceSport(sport) && (
              <Row key={index} gap="xs" aria-label={sportName(sport)} role="group">
                <SportIcon sport={sport} />
                <Text kind="strong">
                  {distanceM ? formatDistance(distanceM, { sport, units }) : formatClock(durationSec)}
                </Text>
              </Row>
            ),
        )}
      </Row>
      <Text kind="caption">
        {joinParts(
          dateText(date, 'EEE'),
          t1Sec && t('t1', { time: formatClock(t1Sec) }),
          t2Sec && t('t2', { time: formatClock(t2Sec) }),
          offBikeSecPerKm &&
            t('offBike', {
              pace: quantityText(paceQuantity(offBikeSecPerKm / 1000, { units, sport: 'run' })),
            }),
        )}
      </Text>
    </Tappable>
  );
}

export function TriathlonBody({ week }: { week: TriathlonWeek }): ReactNode {
  const hasLegs = week.lanes.some(({ durationSec, plannedSec }) => durationSec + plannedSec > 0);
  return (
    <PanelPanes>
      <>
        {hasLegs ? (
          <Lanes week={week} />
        ) : (
          <Gap text={t('withoutLegs', { count: week.sessionsWithoutLegs })} />
        )}
        <Panel title={t('bricks')}>
          {week.bricks.map((brick) => (
            <BrickRow key={brick.session.id} brick={brick} />
          ))}
          {week.bricks.length === 0 && <Gap text={t('noBricks')} />}
        </Panel>
      </>
      <>
        {hasLegs && (
          <DaysPanel
            title={t('hoursByDay')}
            days={week.days}
            kinds={DISCIPLINES}
            lookOf={sportLook}
            scale={hoursScale()}
            height={96}
          />
        )}
        <WeekSessions week={week} />
      </>
    </PanelPanes>
  );
}
