import { lacksDistance, withWholeDistance } from '@multisport/shared/player';
import { distanceField, type Session } from '@multisport/shared/records';
import { lengthUnitFor } from '@multisport/shared/units';
import { useState, type ReactNode } from 'react';
import { DistanceField } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { saveRecord, useUser } from '@/store';
import { useCheckedNumber } from '../parts/use-checked-number';

/** Asks for the distance that no GPS measured. Saved as it is typed; emptied, it puts back what was played. */
export function DistancePrompt({ session }: { session: Session }): ReactNode {
  const { units } = useUser();
  const [played] = useState(session);
  const [typedM, setTypedM] = useState(0);
  const save = (wholeM: number): void => {
    setTypedM(wholeM);
    const { distanceM, laps, metrics } = wholeM > 0 ? withWholeDistance(played, wholeM) : played;
    saveRecord('session', { ...session, distanceM, laps, metrics });
  };
  const { field, fault } = useCheckedNumber(typedM, distanceField, save, 0);
  if (!lacksDistance(played)) return null;
  return (
    <DistanceField
      label={t('wholeDistance')}
      hint={t(played.sport === 'swim' ? 'wholeSwimHint' : 'wholeDistanceHint')}
      lengthUnit={lengthUnitFor(0, { sport: played.sport, pool: played.pool, units })}
      error={fault}
      {...field}
    />
  );
}
