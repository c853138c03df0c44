import { useState } from 'react';
import type { z } from 'zod';
import { commonText } from '@/i18n';

interface CheckedNumber {
  /** For a number field. */
  field: { value: number | undefined; onChange: (value: number | undefined) => void; onBlur: () => void };
  /** Why what stands in the field was not taken. */
  fault: string | undefined;
  /** Drops what was typed, when the field comes to stand for something else. */
  reset: () => void;
}

/** Passes on only valid numbers, and keeps anything else in the field with its reason. An empty field counts as `whenEmpty`. */
export function useCheckedNumber(
  stored: number | undefined,
  schema: z.ZodType<number>,
  onValid: (value: number) => void,
  whenEmpty?: number,
): CheckedNumber {
  const [typed, setTyped] = useState<{ value: number | undefined; fault?: string }>();
  return {
    fault: typed?.fault,
    reset: () => setTyped(undefined),
    field: {
      value: typed ? typed.value : stored === whenEmpty ? undefined : stored,
      onChange: (value) => {
        const { data, error } = schema.safeParse(value ?? whenEmpty);
        setTyped({
          value,
          fault: Number.isNaN(value) ? commonText('notANumber') : error?.issues[0]?.message,
        });
        if (data !== undefined) onValid(data);
      },
      onBlur: () => setTyped(typed?.fault && typed.value !== undefined ? typed : undefined),
    },
  };
}
