import type { Pattern } from '@multisport/shared/records';
import type { FunctionalWeek } from '@multisport/shared/weeks';
import type { ReactNode } from 'react';
import { AxisText, Legend, usePlanOutline } from '@/components/charts';
import { Box, Column, Row, Text } from '@/components/ui';
import { dateText } from '@/i18n';
import { termText } from '@/i18n/en/library';
import { weekText as t } from '@/i18n/en/progress-weeks';
import { radii, themedStyles, tint } from '@/theme';
import { Gap, Panel, PanelPanes } from '../panels';
import { useViewer } from '../viewer';
import { WeekSessions } from '../week-sessions';

const useStyles = themedStyles((palette) => ({
  name: { width: 76 },
  total: { width: 26, textAlign: 'right' },
  cell: { flex: 1, minHeight: 30, borderRadius: radii.xs, justifyContent: 'center' },
  empty: { backgroundColor: tint(palette.field, 0.6) },
  done: { backgroundColor: palette.functional },
}));

function PatternRow({
  pattern,
  total,
  days,
}: {
  pattern: Pattern;
  total: number;
  days: FunctionalWeek['days'];
}): ReactNode {
  const styles = useStyles();
  const outline = usePlanOutline();
  const cells = days.map(({ date, done, planned }) => ({
    date,
    done: done[pattern] ?? 0,
    planned: planned[pattern] ?? 0,
  }));
  const spoken = cells
    .filter(({ done, planned }) => done + planned > 0)
    .map(({ date, done, planned }) =>
      t(planned ? 'patternCellPlanned' : 'patternCell', { day: dateText(date, 'EEEE'), done, planned }),
    );
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={`${termText(pattern)}: ${[`${total} ${t('setsUnit')}`, ...spoken].join('; ')}`}
    >
      <Text style={styles.name}>{termText(pattern)}</Text>
      {cells.map(({ date, done, planned }) => (
        <Box key={date} style={[styles.cell, done > 0 ? styles.done : planned > 0 ? outline : styles.empty]}>
          {done + planned > 0 && (
            <Text
              kind="captionStrong"
              tone={done > 0 ? 'card' : 'softInk'}
              centred
              maxFontSizeMultiplier={1.3}
            >
              {done || planned}
            </Text>
          )}
        </Box>
      ))}
      <Text
        kind="strong"
        tone={total > 0 ? 'ink' : 'faintInk'}
        maxFontSizeMultiplier={1.2}
        style={styles.total}
      >
        {total}
      </Text>
    </Row>
  );
}

export function FunctionalBody({ week }: { week: FunctionalWeek }): ReactNode {
  const styles = useStyles();
  const { today } = useViewer();
  const hasSets = week.patterns.some(({ done, planned }) => done + planned > 0);
  return (
    <PanelPanes>
      <Panel title={t('patternsByDay')}>
        {hasSets && (
          <>
            <Column gap="xs">
              <Row gap="xs" aria-hidden>
                <Box style={styles.name} />
                {week.dates.map((date) => (
                  <AxisText key={date} grow centred tone={date === today ? 'accent' : undefined}>
                    {dateText(date, 'EEEEEE')}
                  </AxisText>
                ))}
                <AxisText style={styles.total}>{t('total')}</AxisText>
              </Row>
              {week.patterns.map(({ kind, done }) => (
                <PatternRow key={kind} pattern={kind} total={done} days={week.days} />
              ))}
            </Column>
            <Legend
              entries={[{ label: t('setsDone'), tone: 'functional' }]}
              hasPlan={week.planned.length > 0}
            />
            <Text kind="caption" tone={week.neglected.length > 0 ? 'caution' : 'good'}>
              {week.neglected.length > 0
                ? t('neglected', { patterns: week.neglected.map((pattern) => termText(pattern)).join(', ') })
                : t('allPatterns')}
            </Text>
          </>
        )}
        {week.sessionsWithoutSets > 0 && <Gap text={t('withoutSets', { count: week.sessionsWithoutSets })} />}
      </Panel>
      <WeekSessions week={week} />
    </PanelPanes>
  );
}
