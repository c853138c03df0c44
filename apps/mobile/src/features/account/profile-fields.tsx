import { AIMS, EXPERIENCE_LEVELS, LIMITS, SPORTS, type User } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Chip, ChipGroup, Column, Section, Segments, Text, TextField } from '@/components/ui';
import { SPORT_ICONS, sportName } from '@/features/workout-view';
import { accountText as t } from '@/i18n/en/account';

export type Profile = Pick<User, 'displayName' | 'role' | 'sports' | 'experience' | 'aims' | 'units'>;

export const deviceTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

const toggled = <T,>(list: readonly T[], item: T): T[] =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

export const optionsOf = <Key extends Parameters<typeof t>[0]>(
  keys: readonly Key[],
): { value: Key; label: string }[] => keys.map((value) => ({ value, label: t(value) }));

interface ProfileFieldsProps {
  profile: Profile;
  sportsError?: string;
  onChange: (fields: Partial<Profile>) => void;
}

/** The questions that Onboarding asks and Settings lets the user answer again. */
export function ProfileFields({ profile, sportsError, onChange }: ProfileFieldsProps): ReactNode {
  const { sports, aims = [] } = profile;
  return (
    <Column gap="xl">
      <Section title={t('role')}>
        <Segments
          label={t('role')}
          options={optionsOf(['athlete', 'coach'])}
          value={profile.role}
          onChange={(role) => onChange({ role })}
        />
        {profile.role === 'coach' && <Text kind="caption">{t('coachHint')}</Text>}
      </Section>
      <Section title={t('sports')}>
        <ChipGroup label={t('sports')}>
          {SPORTS.map((sport) => (
            <Chip
              key={sport}
              role="checkbox"
              label={sportName(sport)}
              icon={SPORT_ICONS[sport]}
              tone={sport}
              selected={sports.includes(sport)}
              onPress={() => onChange({ sports: toggled(sports, sport) })}
            />
          ))}
        </ChipGroup>
        {sportsError ? (
          <Text kind="caption" tone="bad" role="alert">
            {sportsError}
          </Text>
        ) : null}
      </Section>
      <Section title={t('experience')}>
        <Segments
          label={t('experience')}
          options={optionsOf(EXPERIENCE_LEVELS)}
          value={profile.experience}
          onChange={(experience) => onChange({ experience })}
        />
      </Section>
      <Section title={t('aims')}>
        <ChipGroup label={t('aims')}>
          {AIMS.map((aim) => (
            <Chip
              key={aim}
              role="checkbox"
              label={t(aim)}
              selected={aims.includes(aim)}
              onPress={() => onChange({ aims: toggled(aims, aim) })}
            />
          ))}
        </ChipGroup>
      </Section>
      <Section title={t('units')}>
        <Segments
          label={t('units')}
          options={optionsOf(['metric', 'imperial'])}
          value={profile.units}
          onChange={(units) => onChange({ units })}
        />
      </Section>
      <TextField
        label={t('name')}
        autoComplete="name"
        maxLength={LIMITS.nameChars}
        value={profile.displayName}
        onChange={(displayName) => onChange({ displayName })}
      />
    </Column>
  );
}
