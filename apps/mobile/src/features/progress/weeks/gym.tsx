import { formatDecimal } from '@multisport/shared/units';
import type { GymWeek, TopSet } from '@multisport/shared/weeks';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Legend, type LegendEntry } from '@/components/charts';
import {
  Button,
  Column,
  Icon,
  Item,
  ListSection,
  Row,
  Sheet,
  Stepper,
  Text,
  useFirstFew,
} from '@/components/ui';

import { joinParts } from '@/features/workout-view';
import { termText } from '@/i18n/en/library';
import { progressText } from '@/i18n/en/progress';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { updateUser } from '@/store';
import { COUNT_SCALE } from '../figure-wording';
import { markKindName, markName, markQuantity, setText } from '../mark-wording';
import { Gap, LaterPanels, MeterRows, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { DaysPanel, oneLook } from '../week-charts';
import { WeekSessions } from '../week-sessions';

const USUAL_BAND = [10, 20] as const;
const MOST_SETS = 60;
const TOP_SETS_SHOWN = 5;
const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });

function BandSheet({
  band: [low, high],
  onClose,
}: {
  band: readonly [number, number];
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={t('bandTitle')} onClose={onClose}>
      <Row spread>
        <Text kind="strong">{t('bandLow')}</Text>
        <Stepper
          label={t('bandLow')}
          value={low}
          min={0}
          max={high - 1}
          onChange={(sets) => updateUser({ weeklySetsBand: [sets, high] })}
        />
      </Row>
      <Row spread>
        <Text kind="strong">{t('bandHigh')}</Text>
        <Stepper
          label={t('bandHigh')}
          value={high}
          min={low + 1}
          max={MOST_SETS}
          onChange={(sets) => updateUser({ weeklySetsBand: [low, sets] })}
        />
      </Row>
    </Sheet>
  );
}

function Muscles({ week: { muscles, sessionsWithoutSets } }: { week: GymWeek }): ReactNode {
  const { log, isOwn } = useViewer();
  const [isEditing, setEditing] = useState(false);
  const band = log.athlete.weeklySetsBand ?? USUAL_BAND;
  const max = Math.max(
    band[1],
    ...muscles.map(({ done, planned, stillPlanned }) => Math.max(planned, done + stillPlanned)),
  );
  const rows = muscles.map(({ kind, done, planned, stillPlanned }) => {
    const doneText = formatDecimal(done, 1);
    const amount = planned
      ? t('doneOfPlanned', { done: doneText, planned: formatDecimal(planned, 1) })
      : doneText;
    const aside = stillPlanned > 0 ? `${t('stillPlanned')} ${formatDecimal(stillPlanned, 1)}` : undefined;
    return {
      name: termText(kind),
      tone: 'gym' as const,
      value: done,
      pending: stillPlanned,
      amount,
      aside,
      planned,
      max,
      band,
    };
  });
  const key: LegendEntry[] = [{ label: t('setsDone'), tone: 'gym' }];
  if (rows.some(({ pending }) => pending > 0))
    key.push({ label: t('stillPlanned'), tone: 'gym', isPending: true });
  const edit = isOwn && muscles.length > 0 && (
    <Button kind="link" label={t('changeBand')} onPress={() => setEditing(true)} />
  );
  return (
    <Panel title={t('setsPerMuscle')} action={edit}>
      {muscles.length > 0 && (
        <>
          <MeterRows rows={rows} />
          {rows.some(({ planned }) => planned > 0) && <Legend entries={key} hasPlan />}
          <Text kind="caption">{t('muscleKey', { low: band[0], high: band[1] })}</Text>
        </>
      )}
      {sessionsWithoutSets > 0 && <Gap text={t('withoutSets', { count: sessionsWithoutSets })} />}
      {isEditing && <BandSheet band={band} onClose={() => setEditing(false)} />}
    </Panel>
  );
}

function TopSetRow({ top: { mark, isRecord, previous } }: { top: TopSet }): ReactNode {
  const { log, onOpenSession } = useViewer();
  const session = log.sessionsOn(mark.date).find(({ id }) => id === mark.sessionId);
  const exercise = log.exerciseOf(mark.subject, session);
  const { value, unit } = markQuantity(mark, log.athlete);
  const [thisTime, lastTime] = [mark.set, previous?.set].map(
    (set) => set && setText(set, log.athlete, exercise),
  );
  return (
    <Item
      title={markName(mark, exercise && [exercise])}
      detail={joinParts(thisTime, lastTime !== thisTime && lastTime && t('lastTime', { set: lastTime }))}
      trailing={
        <Column gap="none" style={styles.end}>
          <Row gap="xs">
            {isRecord && <Icon name="trophy" tone="hyrox" size={16} />}
            <Text kind="lead">{`${value} ${unit}`}</Text>
          </Row>
          <Text kind="caption" tone={isRecord ? 'hyrox' : undefined}>
            {joinParts(
              isRecord && progressText('record'),
              mark.kind === 'estimatedMax' ? t('estimatedMax') : markKindName(mark).toLowerCase(),
            )}
          </Text>
        </Column>
      }
      onPress={session && (() => onOpenSession(session))}
    />
  );
}

function TopSets({ topSets }: Pick<GymWeek, 'topSets'>): ReactNode {
  const [shown, showAllButton] = useFirstFew(
    topSets,
    ({ isRecord }, index) => isRecord || index < TOP_SETS_SHOWN,
  );
  return (
    <ListSection title={t('topSets')}>
      {shown.map((top) => (
        <TopSetRow key={top.mark.subject} top={top} />
      ))}
      {showAllButton}
    </ListSection>
  );
}

export function GymBody({ week }: { week: GymWeek }): ReactNode {
  const hasSets = week.planned.length > 0 || week.done.length > week.sessionsWithoutSets;
  return (
    <PanelPanes>
      <>
        {(week.muscles.length > 0 || week.sessionsWithoutSets > 0) && <Muscles week={week} />}
        <LaterPanels>{week.topSets.length > 0 && <TopSets topSets={week.topSets} />}</LaterPanels>
      </>
      <>
        {hasSets && (
          <DaysPanel
            title={t('setsByDay')}
            days={week.days}
            kinds={['sets']}
            lookOf={oneLook('gym')}
            scale={{ ...COUNT_SCALE, unit: t('setsUnit') }}
            height={72}
          />
        )}
        <WeekSessions week={week} />
      </>
    </PanelPanes>
  );
}
