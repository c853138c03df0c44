import type { Sport } from '@multisport/shared/records';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles, useSurroundings } from '@/theme';
import { useRoster } from '../data/queries';
import { AthletePane } from '../review/athlete-pane';
import { useWeekOffset } from '../week-offset';
import { RosterList } from './roster-list';

const useStyles = themedStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 296, borderRightWidth: StyleSheet.hairlineWidth, borderColor: palette.line },
  whole: { flex: 1, minWidth: 0 },
}));

/** The roster, and on a wide window one athlete's review beside it. */
export function RosterScreen(): ReactNode {
  const styles = useStyles();
  const { hasTwoPanes } = useSurroundings();
  const params = useLocalSearchParams<{ athleteId?: string }>();
  const week = useWeekOffset();
  const roster = useRoster(week);
  const rows = roster.data ?? [];
  const [sport, setSport] = useState<Sport>();
  const pane = useRef<View>(null);

  // The order follows live changes, which must not swap the athlete under the coach's hands.
  const [openingId, setOpeningId] = useState<string>();
  const find = (id: string | undefined) => rows.find(({ athleteId }) => athleteId === id);
  if (rows[0] && !find(openingId)) setOpeningId(rows[0].athleteId);
  const current = hasTwoPanes ? (find(params.athleteId) ?? find(openingId)) : undefined;

  const open = (athleteId: string): void => {
    if (hasTwoPanes) router.setParams({ athleteId });
    else router.push({ pathname: '/athlete/[id]', params: { id: athleteId, week, sport } });
  };

  return (
    <View style={styles.panes}>
      <View style={current ? styles.list : styles.whole}>
        <RosterList
          roster={roster}
          currentId={current?.athleteId}
          weekOffset={week}
          onWeekOffset={(next) => router.setParams({ week: String(next) })}
          sport={sport}
          onSport={setSport}
          onOpen={(athleteId) => {
            open(athleteId);
            // Or the keyboard would have to pass every athlete further down the list.
            pane.current?.focus();
          }}
        />
      </View>
      {current && (
        <View ref={pane} tabIndex={-1} style={styles.whole}>
          <AthletePane
            key={current.athleteId}
            place="tab"
            row={current}
            rows={rows}
            sport={sport}
            frame={pane}
            onOpen={open}
          />
        </View>
      )}
    </View>
  );
}
