import { weekOffsetField } from '@multisport/shared/coaching';
import { useLocalSearchParams } from 'expo-router';

/** The week that the address names, counted from the one under review. One that cannot be read is that week. */
export const useWeekOffset = (): number => weekOffsetField.safeParse(useLocalSearchParams().week).data ?? 0;
