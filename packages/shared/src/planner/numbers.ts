export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const sumOf = (values: readonly number[]): number => values.reduce((sum, value) => sum + value, 0);

export const nearestFive = (value: number): number => Math.round(value / 5) * 5;

/** The item at an index that wraps around. The list must not be empty. */
export const inTurn = <T>(items: readonly T[], index: number): T => items[index % items.length] as T;
