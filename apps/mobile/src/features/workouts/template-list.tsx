import type { Athlete, Sport, Workout } from '@multisport/shared/records';
import { startersFor } from '@multisport/shared/starters';
import { searchWorkouts, workoutTimeline } from '@multisport/shared/workout';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Box, Column, EmptyState, Item, SearchField, Text } from '@/components/ui';
import {
  joinParts,
  SportChips,
  SportIcon,
  sportName,
  useSportsInOrder,
  workoutSizeText,
  workoutTitle,
  ZoneProfile,
} from '@/features/workout-view';
import { workoutsText as t } from '@/i18n/en/workouts';
import { useRecords, useUser } from '@/store';
import { radii, space, themedStyles } from '@/theme';

type Listed = Workout & { id: string };

const useStyles = themedStyles((palette) => ({
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  row: { marginBottom: space.xs, borderRadius: radii.md, backgroundColor: palette.card },
  list: { paddingBottom: space.xl },
}));

function TemplateRow({
  workout,
  athlete,
  onPick,
}: {
  workout: Listed;
  athlete: Athlete;
  onPick: (workout: Listed) => void;
}): ReactNode {
  const profile = (
    <Box aria-hidden>
      <ZoneProfile steps={workoutTimeline(workout, athlete)} athlete={athlete} width={72} height={28} />
    </Box>
  );
  return (
    <Box style={useStyles().row}>
      <Item
        leading={<SportIcon sport={workout.sport} size={22} />}
        title={workoutTitle(workout)}
        detail={joinParts(sportName(workout.sport), workoutSizeText(workout, athlete))}
        trailing={profile}
        onPress={() => onPick(workout)}
      />
    </Box>
  );
}

/** The user's templates, newest first, then the starters of their own sports before the rest. */
export function TemplateList({
  initialSport,
  onPick,
}: {
  initialSport?: Sport;
  onPick: (workout: Listed) => void;
}): ReactNode {
  const styles = useStyles();
  const user = useUser();
  const sports = useSportsInOrder();
  const templates = useRecords('workoutTemplate');
  const [query, setQuery] = useState('');
  const [sport, setSport] = useState(initialSport);

  const section = (title: string, workouts: readonly Listed[]): (string | Listed)[] => {
    const matching = searchWorkouts(workouts, query).filter((workout) => !sport || workout.sport === sport);
    return matching.length > 0 ? [title, ...matching] : [];
  };
  const rows = [
    ...section(
      t('mine'),
      [...templates].sort((a, b) => (a.id < b.id ? 1 : -1)),
    ),
    ...section(
      t('starters'),
      sports.flatMap((each) => startersFor(user.units).filter((workout) => workout.sport === each)),
    ),
  ];

  return (
    <Column gap="xs" grow>
      <SearchField label={t('search')} value={query} onChange={setQuery} />
      <SportChips value={sport} onChange={setSport} onAll={() => setSport(undefined)} />
      <FlatList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('noMatch')} detail={t('noMatchDetail')} />}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text kind="label" role="heading" aria-level={2} style={styles.heading}>
              {item}
            </Text>
          ) : (
            <TemplateRow workout={item} athlete={user} onPick={onPick} />
          )
        }
      />
    </Column>
  );
}
