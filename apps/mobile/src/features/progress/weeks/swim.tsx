import { METRES_PER } from '@multisport/shared/units';
import { STROKES, type Stroke, type SwimPace, type SwimWeek } from '@multisport/shared/weeks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { percentOf } from '@/components/charts';
import { Column, Figure, Row, Tappable, Text } from '@/components/ui';
import { sessionTitle } from '@/features/log';
import { joinParts } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { radii, space, TARGET_SIZE, themedStyles, type Tone } from '@/theme';
import { poolScale, scaledText, swimPaceScale } from '../figure-wording';
import { Gap, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { DaysPanel, type KindLook } from '../week-charts';
import { WeekSessions } from '../week-sessions';

const STROKE_TONES: Record<Stroke, Tone> = {
  freestyle: 'swim',
  backstroke: 'gym',
  breaststroke: 'bike',
  butterfly: 'crossfit',
  kick: 'zone4',
  pull: 'zone3',
  drill: 'run',
  unstated: 'zone1',
};
const strokeLook: KindLook<Stroke> = (stroke) => ({ label: t(stroke), tone: STROKE_TONES[stroke] });

/** The lane reaches this far to either side of CSS, per 100. */
const LANE_SEC = 20;

const useStyles = themedStyles((palette) => ({
  swim: { minHeight: TARGET_SIZE, gap: space.xs },
  lane: { height: 14, justifyContent: 'center' },
  rope: { height: 4, borderRadius: radii.pill, backgroundColor: palette.field },
  css: {
    position: 'absolute',
    left: '50%',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.ink,
  },
  swimmer: {
    position: 'absolute',
    width: 14,
    height: 14,
    marginLeft: -7,
    borderRadius: radii.pill,
    backgroundColor: palette.swim,
  },
}));

/** Faster than CSS lies to the right of the line. */
function PaceRow({ pace, unit }: { pace: SwimPace; unit: SwimWeek['unit'] }): ReactNode {
  const styles = useStyles();
  const { onOpenSession } = useViewer();
  const { session, date, secPer100m, cssSecPer100m, isWholeSwim } = pace;
  const scale = swimPaceScale(unit);
  const aheadSec =
    cssSecPer100m === undefined ? undefined : Math.round((cssSecPer100m - secPer100m) * METRES_PER[unit]);
  const verdict =
    aheadSec !== undefined &&
    t(aheadSec === 0 ? 'onCss' : aheadSec > 0 ? 'faster' : 'slower', { seconds: Math.abs(aheadSec) });
  return (
    <Tappable onPress={() => onOpenSession(session)} style={styles.swim}>
      <Row>
        <Text kind="strong" grow>
          {sessionTitle(session)}
        </Text>
        <Text kind="lead">
          {scaledText(scale, secPer100m / 100)}
          <Text kind="caption">{` ${scale.unit}`}</Text>
        </Text>
      </Row>
      {aheadSec !== undefined && (
        <View style={styles.lane}>
          <View style={styles.rope} />
          <View style={styles.css} />
          <View
            style={[styles.swimmer, { left: percentOf(Math.max(0, LANE_SEC + aheadSec), 2 * LANE_SEC) }]}
          />
        </View>
      )}
      <Row spread>
        <Text kind="caption" grow>
          {joinParts(dateText(date, 'EEE'), isWholeSwim && t('wholeSwim'))}
        </Text>
        {verdict ? (
          <Text kind="captionStrong" tone={(aheadSec ?? 0) >= 0 ? 'good' : 'softInk'}>
            {verdict}
          </Text>
        ) : null}
      </Row>
    </Tappable>
  );
}

function Paces({ week: { paces, atCssM, unit, headlines } }: { week: SwimWeek }): ReactNode {
  const { athlete } = useViewer().log;
  const css = paces.at(-1)?.cssSecPer100m ?? athlete.cssSecPer100m;
  const paceScale = swimPaceScale(unit);
  const weekM = headlines[0]?.[0]?.value;
  return (
    <Panel title={t('paceAgainstCss')}>
      {css ? (
        <Row top>
          <Figure label={t('css')} value={scaledText(paceScale, css / 100)} unit={paceScale.unit} />
          {atCssM === undefined || !weekM ? (
            <Figure label={t('atCss')} value="–" note={t('needsSplits')} />
          ) : (
            <Figure
              label={t('atCss')}
              value={scaledText(poolScale(unit), atCssM)}
              unit={unit}
              note={t('shareOfWeek', { percent: Math.round((100 * atCssM) / weekM) })}
            />
          )}
        </Row>
      ) : null}
      {paces.length > 0 ? (
        <Column gap="lg">
          {paces.map((pace) => (
            <PaceRow key={pace.session.id} pace={pace} unit={unit} />
          ))}
        </Column>
      ) : (
        <Gap text={t('noSwimTimes')} />
      )}
      {!css && <Gap text={t('lacksCss')} offersZones />}
    </Panel>
  );
}

export function SwimBody({ week }: { week: SwimWeek }): ReactNode {
  const scale = poolScale(week.unit);
  const hasUnstated = week.strokes.some(({ kind }) => kind === 'unstated');
  return (
    <PanelPanes>
      <>
        {week.strokes.length > 0 && (
          <DaysPanel
            title={t('distanceByStroke', { unit: week.unit })}
            days={week.days}
            kinds={STROKES}
            lookOf={(stroke) => ({
              ...strokeLook(stroke),
              ...(week.strokes.length === 1 && { tone: 'swim' }),
            })}
            scale={scale}
            tallies={week.strokes}
          >
            {hasUnstated && <Gap text={t('withoutStrokes')} />}
          </DaysPanel>
        )}
      </>
      <>
        {week.done.length > 0 && <Paces week={week} />}
        <WeekSessions week={week} />
      </>
    </PanelPanes>
  );
}
