import { zodResolver } from '@hookform/resolvers/zod';
import { cardsOf, type Slot } from '@multisport/shared/player';
import { distanceField, durationField, wholeField } from '@multisport/shared/records';
import { lengthUnitFor } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, Column, DistanceField, DurationField, NumberField, Row, Sheet, Text } from '@/components/ui';
import { commonText } from '@/i18n';
import { playerText as t } from '@/i18n/en/player';
import { act, useProgress } from '../engine/store';
import { closeOverlay } from '../overlay';
import { useSetting } from '../parts/slot-views';
import { describeSlot, distanceContextOf } from '../wording';

const MOST_REPEATS = 200;

const formSchema = z.object({
  lines: z.array(
    z.object({
      repeats: wholeField(0, MOST_REPEATS),
      distanceM: distanceField.nullish(),
      timeSec: durationField.nullish(),
    }),
  ),
});
type Form = z.infer<typeof formSchema>;

const FIELDS = [
  ['repeats', 'repeats'],
  ['distanceM', 'each'],
  ['timeSec', 'timeEach'],
] as const;

export function SwimDifferences(): ReactNode {
  const setting = useSetting();
  const lines = cardsOf(useProgress()).filter(([first]) => first?.face === 'swim');
  const { control, handleSubmit } = useForm<Form>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      lines: lines.map((line) => ({
        repeats: line.filter(({ outcome }) => outcome?.status !== 'skipped').length,
        distanceM: line[0]?.step.distanceM,
      })),
    },
  });
  const save = handleSubmit((form) => {
    const differences = form.lines.map(({ repeats, distanceM, timeSec }, index) => [
      lines[index]?.[0]?.lineId,
      { repeats, distanceM: distanceM ?? undefined, timeSec: timeSec ?? undefined },
    ]);
    act({ type: 'swimDone', differences: Object.fromEntries(differences) });
    closeOverlay();
  });

  return (
    <Sheet
      title={t('differedTitle')}
      onClose={closeOverlay}
      footer={<Button kind="main" label={commonText('save')} onPress={() => void save()} />}
    >
      <Text kind="caption">{t('differedHint')}</Text>
      {lines.map((line, index) => {
        const slot = line[0] as Slot;
        const { title } = describeSlot(slot, setting, line.length);
        const lengthUnit = lengthUnitFor(100, distanceContextOf(slot, setting));
        return (
          <Column key={slot.cardId} gap="xs" role="group" aria-label={title}>
            <Text kind="lead">{title}</Text>
            <Row top>
              {FIELDS.map(([name, label]) => (
                <Controller
                  key={name}
                  control={control}
                  name={`lines.${index}.${name}`}
                  render={({ field, fieldState }) => {
                    // The form reads `undefined` as "back to the default", so an emptied field is null.
                    const props = {
                      grow: true,
                      label: t(label),
                      error: fieldState.error?.message,
                      value: field.value ?? undefined,
                      onChange: (value?: number) => field.onChange(value ?? null),
                    };
                    if (name === 'repeats') return <NumberField inputMode="numeric" {...props} />;
                    return name === 'distanceM' ? (
                      <DistanceField lengthUnit={lengthUnit} {...props} />
                    ) : (
                      <DurationField bareUnit="s" {...props} />
                    );
                  }}
                />
              ))}
            </Row>
          </Column>
        );
      })}
    </Sheet>
  );
}
