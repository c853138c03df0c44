import type { Athlete, Workout } from '@multisport/shared/records';
import { router, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { readDeviceValue, setDeviceValue, useDeviceValue } from '@/store';
import { keepWhileSignedIn } from './drafts';

const LOAN = 'builderLoan';
const returnKey = (lender: string): string => `builderReturn:${lender}`;

/** A workout that another screen holds and the builder edits. It is kept on disk, so a restart keeps the tie. */
export interface Loan<Place = unknown> {
  /** Names the screen that takes it back with `useGivenBack`. */
  lender: string;
  /** Where that screen is, when a reload has left nothing to go back to. */
  lenderHref: Href;
  /** Tells its unsaved draft from those of the lender's other workouts. */
  name: string;
  /** Whatever the lender needs to put it back, as JSON. */
  place: Place;
  workout: Workout;
  /** The athlete whom a coach writes it for. */
  coached?: Athlete;
}

export const readLoan = (): Loan | undefined => readDeviceValue<Loan>(LOAN);

export function lendToBuilder<Place>(loan: Loan<Place>): void {
  setDeviceValue(LOAN, loan);
  router.push({ pathname: '/builder', params: { draft: 'lent' } });
}

/** As the builder closes, so that nothing of a coached athlete stays on the device. */
export function endLoan(loan: Loan): void {
  if (readLoan() === loan) keepWhileSignedIn(LOAN, undefined);
}

export function giveBack({ lender, lenderHref, place }: Loan, workout: Workout): void {
  setDeviceValue(returnKey(lender), { place, workout });
  if (router.canGoBack()) router.back();
  else router.replace(lenderHref);
}

/** Hands over the edited workout once. It waits on disk until the lender is there to take it. */
export function useGivenBack<Place>(lender: string, take: (workout: Workout, place: Place) => void): void {
  const key = returnKey(lender);
  const isWaiting = useDeviceValue(key) !== undefined;
  const collect = useEffectEvent(() => {
    // Another copy of the screen may have been first.
    const given = readDeviceValue<Pick<Loan<Place>, 'place' | 'workout'>>(key);
    if (!given) return;
    take(given.workout, given.place);
    setDeviceValue(key, undefined);
  });
  useEffect(() => {
    if (isWaiting) collect();
  }, [isWaiting, key]);
}
