import {
  BASELINE_READINGS,
  NEUTRAL_READINESS,
  wholeTerms,
  type Readiness,
} from '@multisport/shared/recovery';
import type { ReactNode } from 'react';
import { Card, Column, Item, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { recoveryText as t } from '@/i18n/en/recovery';
import { ScoreLine } from './score-line';
import { amountText, MEASURE_ICONS, readingSource, type Measure } from './wording';

function Input({
  measure,
  detail,
  points,
}: {
  measure: Measure;
  detail: string;
  points: number | null;
}): ReactNode {
  const trailing =
    points === null ? (
      <Text kind="caption">{t('missing')}</Text>
    ) : (
      <Text kind="lead" tone={points < 0 ? 'bad' : points > 0 ? 'good' : 'softInk'}>
        {points < 0 ? `−${-points}` : `+${points}`}
      </Text>
    );
  return <Item bare icon={MEASURE_ICONS[measure]} title={t(measure)} detail={detail} trailing={trailing} />;
}

function hrvDetail({ hrv, terms }: Readiness): string {
  if (!hrv) return t('hrvMissing');
  const value = amountText('hrvMs', hrv.value);
  const against =
    terms.hrv === null
      ? t('hrvShortBaseline', { value, count: hrv.baselineMs.length, needed: BASELINE_READINGS })
      : t('hrvInput', { value, usual: amountText('hrvMs', hrv.usualMs) });
  return joinParts(against, readingSource(hrv));
}

/** The score, and what each input added to it. */
export function ReadinessCard({ readiness }: { readiness: Readiness }): ReactNode {
  const { score, sleep, load } = readiness;
  const terms = wholeTerms(readiness.terms);
  return (
    <Card role="group" aria-label={t('readiness')}>
      <Text kind="label">{t('readiness')}</Text>
      <ScoreLine score={score} />
      <Column gap="none">
        <Input measure="hrvMs" points={terms.hrv} detail={hrvDetail(readiness)} />
        <Input
          measure="sleepMin"
          points={terms.sleep}
          detail={
            sleep
              ? joinParts(
                  t('sleepInput', { value: amountText('sleepMin', sleep.value) }),
                  readingSource(sleep),
                )
              : t('sleepMissing')
          }
        />
        <Input
          measure="load"
          points={terms.load}
          detail={
            load
              ? t('loadInput', {
                  acute: amountText('load', load.acute),
                  chronic: amountText('load', load.chronic),
                })
              : t('loadMissing')
          }
        />
      </Column>
      {score !== null && <Text kind="caption">{t('start', { score: NEUTRAL_READINESS })}</Text>}
    </Card>
  );
}
