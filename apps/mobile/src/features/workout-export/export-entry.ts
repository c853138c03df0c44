import type { Workout } from '@multisport/shared/records';
import { WORKOUT_FORMATS } from '@multisport/shared/workout-files';
import type { MenuEntry } from '@/components/ui';
import { exportText } from '@/i18n/en/workout-export';

/** The menu entry that opens the sheet, for a sport that has a format. */
export const exportEntry = ({ sport }: Workout, onPress: () => void): MenuEntry | false =>
  WORKOUT_FORMATS[sport].length > 0 && { icon: 'watch-export', title: exportText('title'), onPress };
