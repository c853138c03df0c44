import {
  lacksDistance,
  legsLackingDistance,
  withLegDistances,
  withWholeDistance,
} from '@multisport/shared/player';
import { distanceField, type Session, type Sport } from '@multisport/shared/records';
import { formatClock, lengthUnitFor } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { DistanceField } from '@/components/ui';
import { sportName } from '@/features/workout-view';
import { playerText as t } from '@/i18n/en/player';
import { saveRecord, useUser } from '@/store';
import { useCheckedNumber } from '../parts/use-checked-number';

interface PromptProps extends Pick<Session, 'sport' | 'pool'> {
  label: string;
  hint: string;
  /** 0 while the field is empty. */
  typedM: number;
  onType: (distanceM: number) => void;
}

function Prompt({ sport, pool, label, hint, typedM, onType }: PromptProps): ReactNode {
  const { units } = useUser();
  const { field, fault } = useCheckedNumber(typedM, distanceField, onType, 0);
  const lengthUnit = lengthUnitFor(0, { sport, pool, units });
  return <DistanceField label={label} hint={hint} lengthUnit={lengthUnit} error={fault} {...field} />;
}

/** Asks for each distance that no GPS measured. Saved as it is typed; emptied, it puts back what was played. */
export function DistancePrompt({ session }: { session: Session }): ReactNode {
  const [played] = useState(session);
  const [typedByLeg, setTypedByLeg] = useState<Partial<Record<number, number>>>({});
  const save = (index: number, typedM: number): void => {
    const typed = { ...typedByLeg, [index]: typedM };
    setTypedByLeg(typed);
    const { distanceM, laps, legs, metrics } = played.legs
      ? withLegDistances(played, typed)
      : typedM > 0
        ? withWholeDistance(played, typedM)
        : played;
    saveRecord('session', { ...session, distanceM, laps, legs, metrics });
  };
  const prompt = (index: number, sport: Sport, label: string, hint: string): ReactNode => (
    <Prompt
      key={index}
      sport={sport}
      pool={played.pool}
      label={label}
      hint={hint}
      typedM={typedByLeg[index] ?? 0}
      onType={(typedM) => save(index, typedM)}
    />
  );
  if (lacksDistance(played))
    return prompt(
      0,
      played.sport,
      t('wholeDistance'),
      t(played.sport === 'swim' ? 'wholeSwimHint' : 'wholeDistanceHint'),
    );
  return legsLackingDistance(played).map((index) => {
    const { sport, durationSec } = played.legs?.[index] ?? {};
    if (!sport || sport === 'transition') return null;
    const hint = t('legDistanceHint', { time: formatClock(durationSec ?? 0) });
    return prompt(index, sport, t('legDistance', { sport: sportName(sport) }), hint);
  });
}
