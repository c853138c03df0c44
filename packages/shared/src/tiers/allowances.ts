import type { Subscription, User } from '../records';

export type Tier = User['tier'];

/** What each tier may do. The server enforces this table and the paywall prints it. */
export const ALLOWANCES = {
  building: { free: true, pro: true },
  training: { free: true, pro: true },
  sportViews: { free: true, pro: true },
  coaching: { free: true, pro: true },
  importExport: { free: true, pro: true },
  aiMessagesPerDay: { free: 10, pro: Infinity },
  deviceSync: { free: false, pro: true },
  recovery: { free: false, pro: true },
  adaptation: { free: false, pro: true },
  insights: { free: false, pro: true },
} as const satisfies Record<string, Record<Tier, boolean | number>>;

export type Feature = keyof typeof ALLOWANCES;

export const tierAllows = (tier: Tier, feature: Feature): boolean => Boolean(ALLOWANCES[feature][tier]);

/** A paid period that has run out stays Pro for this long, so that a late renewal interrupts nothing. */
export const GRACE_DAYS = 3;
export const TRIAL_DAYS = 7;
const DAY_MS = 86_400_000;

export const daysLaterAt = (instantMs: number, days: number): string =>
  new Date(instantMs + days * DAY_MS).toISOString();

type Term = Pick<Subscription, 'state' | 'expiresAt'>;

/** A Subscription as it stands at an instant, whether or not the server has written its expiry yet. */
export function termAt({ state, expiresAt }: Term, nowMs: number): Term {
  const endMs = Date.parse(expiresAt);
  if (state === 'expired' || nowMs < endMs) return { state, expiresAt };
  if (state === 'active') return termAt({ state: 'grace', expiresAt: daysLaterAt(endMs, GRACE_DAYS) }, nowMs);
  return { state: 'expired', expiresAt };
}

/** Trial, active and grace are Pro. */
export const tierAt = (subscription: Term | undefined, nowMs: number): Tier =>
  subscription && termAt(subscription, nowMs).state !== 'expired' ? 'pro' : 'free';
