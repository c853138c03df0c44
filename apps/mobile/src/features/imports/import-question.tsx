import { DATE_ORDERS, type ImportAnswers } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Column, Segments, Text } from '@/components/ui';
import { SportChips } from '@/features/workout-view';
import { importText as t } from '@/i18n/en/imports';
import { previewAgain, type Question, type QueuedFile } from './import-queue';

const optionsOf = <T extends 'kg' | 'lb' | 'dayFirst' | 'monthFirst'>(values: readonly T[]) =>
  values.map((value) => ({ value, label: t(value) }));

/** Stays once it is answered, so that the answer can be changed after seeing what it gives. */
export function ImportQuestion({ file, question }: { file: QueuedFile; question: Question }): ReactNode {
  const { sport, weightUnit, dateOrder } = file.answers;
  const label = t(question === 'sport' && (file.reply?.files.length ?? 0) > 1 ? 'sportInZip' : question);
  const answer = (answers: ImportAnswers): void => previewAgain(file, answers);
  return (
    <Column gap="sm">
      <Text>{label}</Text>
      {question === 'sport' && (
        <SportChips wrap value={sport} onChange={(chosen) => answer({ sport: chosen })} />
      )}
      {question === 'weightUnit' && (
        <Segments
          label={label}
          options={optionsOf(['kg', 'lb'])}
          value={weightUnit}
          onChange={(chosen) => answer({ weightUnit: chosen })}
        />
      )}
      {question === 'dateOrder' && (
        <Segments
          label={label}
          options={optionsOf(DATE_ORDERS)}
          value={dateOrder}
          onChange={(chosen) => answer({ dateOrder: chosen })}
        />
      )}
    </Column>
  );
}
