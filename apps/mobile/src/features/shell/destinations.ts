import { usePathname } from 'expo-router';
import type { IconName } from '@/components/ui';
import { useIsCoach } from '@/features/coaching';
import { shellText } from '@/i18n/en/shell';

export interface Destination {
  href: string;
  label: string;
  icon: IconName;
  isCurrent: boolean;
}

const TABS = [
  { href: '/', name: 'today', icon: 'white-balance-sunny' },
  { href: '/calendar', name: 'calendar', icon: 'calendar-blank-outline' },
  { href: '/workouts', name: 'workouts', icon: 'view-agenda-outline' },
  { href: '/progress', name: 'progress', icon: 'chart-bar' },
  { href: '/roster', name: 'roster', icon: 'account-group' },
] as const;

export function useDestinations(): Destination[] {
  const pathname = usePathname();
  const isCoach = useIsCoach();
  return TABS.filter(({ name }) => name !== 'roster' || isCoach).map(({ href, name, icon }) => ({
    href,
    icon,
    label: shellText(name),
    isCurrent: pathname === href,
  }));
}
