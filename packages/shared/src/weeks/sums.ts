export function sumOf<T>(items: readonly T[], amountOf: (item: T) => number | undefined): number {
  return items.reduce((sum, item) => sum + (amountOf(item) ?? 0), 0);
}

/** Nothing, rather than zero, when no item has the amount. */
export function knownSumOf<T>(
  items: readonly T[],
  amountOf: (item: T) => number | undefined,
): number | undefined {
  let sum: number | undefined;
  for (const item of items) {
    const amount = amountOf(item);
    if (amount !== undefined) sum = (sum ?? 0) + amount;
  }
  return sum;
}

export function largestOf<T>(items: readonly T[], amountOf: (item: T) => number | undefined): T | undefined {
  let largest: T | undefined;
  let largestAmount = -Infinity;
  for (const item of items) {
    const amount = amountOf(item) ?? -Infinity;
    if (amount > largestAmount) [largest, largestAmount] = [item, amount];
  }
  return largest;
}

/** Amounts by kind, such as metres by stroke. */
export type Amounts<K extends string | number> = Partial<Record<K, number>>;

export function addTo<K extends string | number>(amounts: Amounts<K>, kind: K, amount: number): void {
  if (amount > 0) amounts[kind] = (amounts[kind] ?? 0) + amount;
}

export function mergeAmounts<K extends string | number>(
  all: readonly (Amounts<K> | undefined)[],
): Amounts<K> {
  const merged: Amounts<string> = {};
  for (const amounts of all) {
    for (const [kind, amount] of Object.entries<number | undefined>(amounts ?? {}))
      addTo(merged, kind, amount ?? 0);
  }
  return merged as Amounts<K>;
}

export const totalOf = <K extends string | number>(amounts: Amounts<K>): number =>
  sumOf(Object.values<number | undefined>(amounts), (amount) => amount);
