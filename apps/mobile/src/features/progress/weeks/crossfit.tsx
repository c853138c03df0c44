import { scalingOf } from '@multisport/shared/bests';
import type { Block, Workout } from '@multisport/shared/records';
import { quantityText } from '@multisport/shared/units';
import type { BoardLine, CrossfitWeek } from '@multisport/shared/weeks';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Divider, Row, Tag, Tappable, Text } from '@/components/ui';
import { describeBlock, describeStep, exerciseName, joinParts, workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { markText } from '@/i18n/en/marks';
import { progressText } from '@/i18n/en/progress';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { space, TARGET_SIZE } from '@/theme';
import { COUNT_SCALE, minutesScale } from '../figure-wording';
import { scoreQuantity } from '../mark-wording';
import { Gap, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { DaysPanel, oneLook, TallyRows } from '../week-charts';
import { WeekSessions } from '../week-sessions';

const MODALITY_TONES = { weightlifting: 'gym', gymnastics: 'crossfit', engine: 'bike' } as const;

const styles = StyleSheet.create({
  line: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  score: { alignItems: 'flex-end' },
});

function WrittenBlock({ block, workout }: { block: Block; workout: Workout }): ReactNode {
  const { athlete } = useViewer().log;
  const heading = describeBlock(block);
  const lines = block.steps.map((step) => {
    const { title, detail } = describeStep(step, workout, athlete);
    return joinParts(title, detail);
  });
  return (
    <>
      {heading ? <Text kind="captionStrong">{heading}</Text> : null}
      <Text kind="caption">{lines.join('\n')}</Text>
    </>
  );
}

function Line({ line }: { line: BoardLine }): ReactNode {
  const { log, onOpenSession } = useViewer();
  const { session, date, result, blockName, blocks, movements, isRecord, lastAttempt } = line;
  const { performed } = session;
  const score = result && scoreQuantity(result, log.athlete);
  const names = movements.map((id) => log.exerciseOf(id, session)?.name ?? exerciseName(id));
  return (
    <Tappable onPress={() => onOpenSession(session)} style={styles.line}>
      <Column gap="none" grow>
        <Text kind="label" tone="crossfit">
          {dateText(date, 'EEEE')}
        </Text>
        <Text kind="heading">{blockName || workoutTitle(session)}</Text>
        {performed &&
          blocks.map((block, index) => <WrittenBlock key={index} block={block} workout={performed} />)}
        {blocks.length === 0 && names.length > 0 && <Text kind="caption">{names.join(', ')}</Text>}
        {lastAttempt?.result && (
          <Text kind="caption" tone="faintInk">
            {t('lastAttempt', {
              score: quantityText(scoreQuantity(lastAttempt.result, log.athlete)),
              date: dateText(lastAttempt.date, 'd MMM yyyy'),
            })}
          </Text>
        )}
      </Column>
      <Column gap="xs" style={styles.score}>
        {score ? (
          <Text kind="figure">
            {score.value}
            {score.unit ? <Text kind="caption">{` ${score.unit}`}</Text> : null}
          </Text>
        ) : (
          <Text kind="caption">{t('noScore')}</Text>
        )}
        {result?.rx !== undefined && (
          <Row>
            <Tag label={markText(scalingOf(result))} tone={result.rx ? 'accent' : 'softInk'} />
          </Row>
        )}
        {isRecord && (
          <Row>
            <Tag label={progressText('record')} icon="trophy" tone="hyrox" />
          </Row>
        )}
      </Column>
    </Tappable>
  );
}

export function CrossfitBody({ week }: { week: CrossfitWeek }): ReactNode {
  const hasMovements = week.modalities.some(({ done, planned }) => done + planned > 0);
  return (
    <PanelPanes>
      <>
        {week.board.length > 0 && (
          <Panel title={t('whiteboard')}>
            {week.board.map((line, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider />}
                <Line line={line} />
              </Fragment>
            ))}
            {week.board.some(({ result }) => !result) && <Gap text={t('withoutScore')} />}
          </Panel>
        )}
        <Panel title={t('movementMix')}>
          {hasMovements && (
            <TallyRows
              tallies={week.modalities}
              lookOf={(kind) => ({ label: t(kind), tone: MODALITY_TONES[kind] })}
              scale={COUNT_SCALE}
            />
          )}
          {hasMovements ? <Text kind="caption">{t('movementKey')}</Text> : <Gap text={t('noMovements')} />}
        </Panel>
      </>
      <>
        <Panel title={t('timeDomains')}>
          <TallyRows
            tallies={week.timeDomains}
            lookOf={(kind) => ({ label: t(kind), tone: 'crossfit' })}
            scale={COUNT_SCALE}
          />
        </Panel>
        <DaysPanel
          title={t('minutesByDay')}
          days={week.days}
          kinds={['seconds']}
          lookOf={oneLook('crossfit')}
          scale={minutesScale()}
          height={72}
        />
        <WeekSessions week={week} />
      </>
    </PanelPanes>
  );
}
