import { isChanged, withItem, type DraftItem } from '@multisport/shared/coaching';
import type { LocalDate } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Chip, ChipGroup, Row } from '@/components/ui';
import { workoutTitle } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { space } from '@/theme';
import { Steppers } from './steppers';
import type { DraftEditor } from './use-draft';

const styles = StyleSheet.create({ card: { padding: space.md } });

interface ItemEditorProps {
  item: DraftItem;
  editor: DraftEditor;
  /** The days that it can move to. */
  dates: readonly LocalDate[];
  onSwap: () => void;
  onBuild: () => void;
}

export function ItemEditor({
  item,
  editor: { draft, edit, log },
  dates,
  onSwap,
  onBuild,
}: ItemEditorProps): ReactNode {
  const { workout, before } = item;
  const set = (fields: Partial<DraftItem>): void => edit(withItem(draft, item.id, fields));
  const restore = before && isChanged(item) && (
    <Button
      icon="restore"
      label={t('restore')}
      onPress={() => set({ ...before, isRemoved: false, isByHand: true })}
    />
  );

  return (
    <Card
      gap="sm"
      role="region"
      aria-label={t('editing', { title: workoutTitle(workout) })}
      style={styles.card}
    >
      {!item.isRemoved && (
        <>
          <Steppers
            workout={workout}
            athlete={log.athlete}
            onChange={(stepped) => set({ workout: stepped, isByHand: true })}
          />
          <ChipGroup label={t('moveTo')}>
            {dates.map((date) => (
              <Chip
                key={date}
                label={dateText(date, 'EEE')}
                selected={date === item.date}
                onPress={() => set({ date })}
              />
            ))}
          </ChipGroup>
        </>
      )}
      <Row wrap>
        {!item.isRemoved && (
          <>
            <Button label={t('swap')} onPress={onSwap} />
            <Button label={t('openBuilder')} onPress={onBuild} />
            <Button kind="danger" label={t('remove')} onPress={() => set({ isRemoved: true })} />
          </>
        )}
        {restore}
      </Row>
    </Card>
  );
}
