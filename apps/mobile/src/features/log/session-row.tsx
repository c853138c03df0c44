import type { ListedSession } from '@multisport/shared/logbook';
import type { Athlete } from '@multisport/shared/records';
import { sessionDate } from '@multisport/shared/training';
import { durationQuantity, quantityText } from '@multisport/shared/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Item, Text } from '@/components/ui';
import { joinParts, SportIcon } from '@/features/workout-view';
import { dateText } from '@/i18n';
import { sessionText as t } from '@/i18n/en/session';
import { radii, tint, usePalette } from '@/theme';
import { sessionLine, sessionTitle } from './wording';

const styles = StyleSheet.create({
  badge: { width: 40, height: 40, borderRadius: radii.sm, alignItems: 'center', justifyContent: 'center' },
  end: { alignItems: 'flex-end' },
});

interface SessionRowProps {
  session: ListedSession;
  /** Whose Session it is, with the reader's units. */
  athlete: Athlete;
  /** Replaces the date. Empty where the list already says it. */
  lead?: string;
  bare?: boolean;
  onPress?: () => void;
}

export function SessionRow({ session, athlete, lead, bare, onPress }: SessionRowProps): ReactNode {
  const palette = usePalette();
  return (
    <Item
      bare={bare}
      title={sessionTitle(session)}
      detail={joinParts(
        lead ?? dateText(sessionDate(session, athlete.timeZone)),
        sessionLine(session, athlete),
      )}
      onPress={onPress}
      leading={
        <Box style={[styles.badge, { backgroundColor: tint(palette[session.sport], 0.14) }]}>
          <SportIcon sport={session.sport} size={22} />
        </Box>
      }
      trailing={
        <Box style={styles.end}>
          <Text kind="strong">{quantityText(durationQuantity(session.durationSec))}</Text>
          {session.rpe ? <Text kind="caption">{t('rpe', { rpe: session.rpe })}</Text> : null}
        </Box>
      }
    />
  );
}
