import { setsForRounds } from '@multisport/shared/logbook';
import { SCORE_KINDS, type BlockResult, type Session } from '@multisport/shared/records';
import { loadUnitOf } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  DurationField,
  LoadField,
  NumberField,
  Row,
  Section,
  Segments,
  SwitchRow,
  Text,
  TextField,
  type NumberFieldProps,
} from '@/components/ui';
import { blockName, joinParts, scoreName } from '@/features/workout-view';
import { logText as t } from '@/i18n/en/log';
import { useUser } from '@/store';
import type { EntryForm } from './entry-form';

const BLANK_SCORE: BlockResult = { blockIndex: 0, score: 'time', rx: true };

export function ScoreEditor({
  form: { entry, change, errorAt },
  base,
}: {
  form: EntryForm;
  base: Session;
}): ReactNode {
  const { units } = useUser();
  const { performed } = base;
  const results = entry.results.length === 0 && entry.sport === 'crossfit' ? [BLANK_SCORE] : entry.results;
  if (results.length === 0)
    return <Button icon="plus" label={t('addScore')} onPress={() => change({ results: [BLANK_SCORE] })} />;

  const put = (index: number, result: BlockResult): void =>
    change({
      results: results.map((other, at) => (at === index ? result : other)),
      // The player logged each round as it was done.
      ...(performed && base.source === 'manual' && { sets: setsForRounds(entry.sets, result, performed) }),
    });

  return (
    <Section title={t('score')}>
      {results.map((result, index) => {
        const { blockIndex, score, capped = false, rx, note } = result;
        const block = performed?.blocks[blockIndex];
        const at = (name: 'timeSec' | 'rounds' | 'reps' | 'loadKg'): Omit<NumberFieldProps, 'label'> => ({
          grow: true,
          value: result[name],
          error: errorAt(`results.${index}.${name}`),
          onChange: (value) =>
            put(index, { ...result, [name]: value, ...(name === 'reps' && { repsByRound: undefined }) }),
        });
        return (
          <Card key={index}>
            {block?.score ? (
              <Text kind="lead">{joinParts(blockName(block, blockIndex), scoreName(score))}</Text>
            ) : (
              <ChipGroup label={t('scoreKind')}>
                {SCORE_KINDS.map((kind) => (
                  <Chip
                    key={kind}
                    label={scoreName(kind)}
                    selected={kind === score}
                    onPress={() => kind !== score && put(index, { blockIndex, score: kind, rx, note })}
                  />
                ))}
              </ChipGroup>
            )}
            <Row top gap="md">
              {score === 'time' && <DurationField label={t('scoreTime')} {...at('timeSec')} />}
              {score === 'time' && capped && <NumberField label={t('repsAtCap')} {...at('reps')} />}
              {score === 'roundsReps' && <NumberField label={t('rounds')} {...at('rounds')} />}
              {score === 'roundsReps' && <NumberField label={t('extraReps')} {...at('reps')} />}
              {(score === 'reps' || score === 'lowestReps') && (
                <NumberField label={t('reps')} {...at('reps')} />
              )}
              {score === 'load' && (
                <LoadField label={t('loadField')} loadUnit={loadUnitOf(units)} {...at('loadKg')} />
              )}
            </Row>
            {score === 'time' && (!block || block.capSec !== undefined) && (
              <SwitchRow
                label={t('cappedField')}
                value={capped}
                onChange={(isCapped) =>
                  put(index, {
                    ...result,
                    capped: isCapped || undefined,
                    reps: undefined,
                    timeSec: (isCapped && block?.capSec) || result.timeSec,
                  })
                }
              />
            )}
            {rx !== undefined && (
              <Segments
                label={t('scaling')}
                options={[
                  { value: 'rx', label: t('rx') },
                  { value: 'scaled', label: t('scaled') },
                ]}
                value={rx ? 'rx' : 'scaled'}
                onChange={(scaling) => put(index, { ...result, rx: scaling === 'rx' })}
              />
            )}
            {rx === false && (
              <TextField
                label={t('scalingNote')}
                value={note}
                error={errorAt(`results.${index}.note`)}
                onChange={(text) => put(index, { ...result, note: text || undefined })}
              />
            )}
          </Card>
        );
      })}
    </Section>
  );
}
