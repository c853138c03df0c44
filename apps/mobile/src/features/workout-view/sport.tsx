import { SPORTS, type Sport } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Chip, ChipGroup, Icon, type IconName } from '@/components/ui';
import { commonText } from '@/i18n';
import { workoutText } from '@/i18n/en/workout-view';
import { useUser } from '@/store';

export const SPORT_ICONS: Record<Sport, IconName> = {
  gym: 'dumbbell',
  run: 'run',
  bike: 'bike',
  swim: 'swim',
  crossfit: 'weight-lifter',
  hyrox: 'lightning-bolt',
  functional: 'kettlebell',
  triathlon: 'triangle-outline',
};

export const sportName = (sport: Sport): string => commonText(sport);

export function SportIcon({ sport, size }: { sport: Sport; size?: number }): ReactNode {
  return <Icon name={SPORT_ICONS[sport]} tone={sport} size={size} />;
}

/** All eight, the athlete's own first. */
export function useSportsInOrder(): Sport[] {
  const { sports } = useUser();
  return [...new Set([...sports, ...SPORTS])];
}

interface SportChipsProps {
  value: Sport | undefined;
  onChange: (sport: Sport) => void;
  /** Adds an "All" chip, which makes it a filter. */
  onAll?: () => void;
  sports?: readonly Sport[];
  wrap?: boolean;
}

export function SportChips({ value, onChange, onAll, sports, wrap }: SportChipsProps): ReactNode {
  const inOrder = useSportsInOrder();
  return (
    <ChipGroup label={workoutText('sport')} scroll={!wrap}>
      {onAll && <Chip label={commonText('all')} selected={value === undefined} onPress={onAll} />}
      {(sports ?? inOrder).map((sport) => (
        <Chip
          key={sport}
          label={sportName(sport)}
          icon={SPORT_ICONS[sport]}
          tone={sport}
          selected={sport === value}
          onPress={() => onChange(sport)}
        />
      ))}
    </ChipGroup>
  );
}
