import { currentSlot, legChoices, travels } from '@multisport/shared/player';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Row, Section, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { act, useProgress, useStart } from '../engine/store';
import { askToFinish, openOverlay } from '../overlay';
import { PauseButton, UndoButton } from '../parts/controls';
import { PlayerFrame } from '../parts/frame';
import { LegReadings, Splits } from '../parts/legs';
import { BigClock, ElapsedFigure, readPhaseClock } from '../parts/live-text';
import { GpsChip, LocationNotice } from '../parts/route-status';
import { useSetting } from '../parts/slot-views';
import { legName, slotLine } from '../wording';

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '45%' } });

function Choices({ currentName }: { currentName: string | undefined }): ReactNode {
  const { workout, athlete } = useStart();
  return (
    <Section title={t(currentName ? 'goOnTo' : 'startWith')}>
      <Row wrap>
        {legChoices(workout.sport, athlete).map((step) => {
          const name = legName(step, workout);
          return (
            <Column key={name} style={styles.choice}>
              <Button
                tall
                label={name}
                disabled={name === currentName}
                onPress={() => act({ type: 'nextLeg', step })}
              />
            </Column>
          );
        })}
      </Row>
    </Section>
  );
}

/** A triathlon or a HYROX that was started empty: each tap names the next leg or station. */
export function LegFace(): ReactNode {
  const progress = useProgress();
  const setting = useSetting();
  const { workout } = setting.start;
  const slot = currentSlot(progress);
  if (!slot) {
    return (
      <PlayerFrame>
        <Text tone="softInk">{t('firstLeg')}</Text>
        <Choices currentName={undefined} />
        <Button
          kind="link"
          icon="plus"
          label={t('addExercise')}
          onPress={() => openOverlay({ name: 'addExercise' })}
        />
      </PlayerFrame>
    );
  }

  const footer = (
    <Row>
      <UndoButton />
      <PauseButton />
      <Button grow kind="main" label={t('crossLine')} onPress={() => askToFinish()} />
    </Row>
  );
  return (
    <PlayerFrame footer={footer}>
      <LocationNotice />
      <Column gap="none">
        <Text kind="heading" role="heading" aria-level={2} tone={workout.sport} centred>
          {slotLine(slot, setting)}
        </Text>
        <BigClock label={t('thisLeg')} size={104} read={readPhaseClock} />
      </Column>
      <Row>
        <ElapsedFigure />
        {travels(slot) && <GpsChip />}
      </Row>
      {travels(slot) && <LegReadings slot={slot} />}
      <Choices currentName={legName(slot.step, workout)} />
      <Splits legs={progress.slots} />
    </PlayerFrame>
  );
}
