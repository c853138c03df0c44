import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone has no keys outside its text fields. */
export function useShortcuts(_area: RefObject<View | null>, _actions: Record<string, () => void>): void {}
