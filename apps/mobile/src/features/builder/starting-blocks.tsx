import {
  addStartingBlock,
  isFilledByUser,
  picksExercises,
  STARTING_BLOCKS,
  type StartingBlock,
} from '@multisport/shared/editing';
import type { Workout } from '@multisport/shared/records';
import { workoutTimeline } from '@multisport/shared/workout';
import type { ReactNode } from 'react';
import { Box, Icon, Tappable, Text, type IconName } from '@/components/ui';
import { workoutSizeText, ZoneProfile } from '@/features/workout-view';
import { builderText as t } from '@/i18n/en/builder';
import { radii, space, themedStyles } from '@/theme';
import { useAthlete, useEditor, useEditorState } from './editor';

const PICTURE_HEIGHT = 24;
const ICONS = {
  straightSets: 'format-list-numbered',
  superset: 'swap-vertical',
  warmUpSets: 'stairs-up',
  plusSet: 'plus-circle-outline',
  dropSet: 'stairs-down',
  circuit: 'sync',
  forTime: 'timer-outline',
  amrap: 'infinity',
  emom: 'clock-outline',
  alternatingEmom: 'swap-horizontal',
  tabata: 'square-wave',
  ladder: 'ladder',
  runAndStation: 'run-fast',
  stations: 'weight',
  empty: 'plus',
} satisfies Partial<Record<StartingBlock, IconName>>;

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: palette.field,
  },
  picture: { height: PICTURE_HEIGHT, marginBottom: space.sm },
}));

function Tile({ name, blank }: { name: StartingBlock; blank: Workout }): ReactNode {
  const editor = useEditor();
  const athlete = useAthlete();
  const styles = useStyles();
  const sample = addStartingBlock(blank, name);
  const choose = (): void => {
    if (picksExercises(name)) return editor.open({ kind: 'pickForBlock', name });
    editor.addBlock(name);
    editor.open(undefined);
  };
  return (
    <Tappable style={styles.tile} onPress={choose}>
      <Box aria-hidden style={styles.picture}>
        {isFilledByUser(name) ? (
          <Icon name={ICONS[name]} size={PICTURE_HEIGHT} tone={blank.sport} />
        ) : (
          <ZoneProfile steps={workoutTimeline(sample, athlete)} athlete={athlete} height={PICTURE_HEIGHT} />
        )}
      </Box>
      <Text kind="strong">{t(name)}</Text>
      <Text kind="caption">
        {isFilledByUser(name) ? t(`about_${name}`) : workoutSizeText(sample, athlete)}
      </Text>
    </Tappable>
  );
}

/** The sport's usual blocks, a tap each. */
export function StartingBlocks(): ReactNode {
  const styles = useStyles();
  const sport = useEditorState((state) => state.workout.sport);
  const pool = useEditorState((state) => state.workout.pool);
  const blank = { sport, pool, title: '', blocks: [] };
  return (
    <Box style={styles.grid}>
      {STARTING_BLOCKS[sport].map((name) => (
        <Tile key={name} name={name} blank={blank} />
      ))}
    </Box>
  );
}
