import { DIVISIONS, userSchema, type User } from '@multisport/shared/records';
import { METRES_PER, roadUnitOf } from '@multisport/shared/units';
import { maxHrOf } from '@multisport/shared/workout';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useLiveForm } from '@/components/live-form';
import {
  Button,
  Card,
  Chip,
  ChipGroup,
  goBack,
  NumberField,
  PaceField,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { sportName } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { thresholdsText as t } from '@/i18n/en/thresholds';
import { updateUser, useToday, useUser } from '@/store';
import { CssTest } from './css-test';
import { LiftMaxes } from './lift-maxes';
import { ZoneTable } from './zone-table';

const FIELDS = {
  maxHr: true,
  birthYear: true,
  thresholdPaceSecPerKm: true,
  ftpW: true,
  cssSecPer100m: true,
  division: true,
  liftMaxes: true,
} as const;
type Settings = Pick<User, keyof typeof FIELDS>;
const AGES = { min: 5, max: 110 };

/** Every field by name, so that one which was cleared is cleared on the User too. */
const settingsOf = (user: Settings): Settings =>
  Object.fromEntries(Object.keys(FIELDS).map((name) => [name, user[name as keyof Settings]]));

export function ZonesScreen(): ReactNode {
  const { lifts } = useLocalSearchParams<{ lifts?: string }>();
  const user = useUser();
  const year = Number(useToday().slice(0, 4));
  const years = t('yearRange', { first: year - AGES.max, last: year - AGES.min });
  const schema = userSchema.pick(FIELDS).extend({
    birthYear: userSchema.shape.birthYear
      .unwrap()
      .min(year - AGES.max, years)
      .max(year - AGES.min, years)
      .optional(),
  });
  const form = useLiveForm<Settings>(settingsOf(user), schema, (settings) =>
    updateUser(settingsOf(settings)),
  );
  const field = (name: Exclude<keyof Settings, 'division' | 'liftMaxes'>) => ({
    value: form.value[name],
    error: form.errorAt(name),
    onChange: form.setterOf(name),
  });
  const roadUnit = roadUnitOf(user.units);
  const poolUnit = user.units === 'imperial' ? 'yd' : 'm';
  const maxHr = maxHrOf(user, year);

  const liftSection = (
    <Section title={t('lifts')}>
      <LiftMaxes form={form} wanted={lifts?.split(',') ?? []} />
    </Section>
  );
  return (
    <Screen
      width="form"
      title={t('title')}
      actions={<Button kind="main" pill label={commonText('done')} onPress={form.whenValid(goBack)} />}
    >
      <Text tone="softInk">{t('intro')}</Text>
      {lifts ? liftSection : null}
      <Section title={sportName('run')}>
        <Card>
          <PaceField
            label={t('thresholdPace')}
            hint={t('thresholdPaceHint')}
            unit={t('per', { unit: roadUnit })}
            storedPerM={METRES_PER.km}
            shownPerM={METRES_PER[roadUnit]}
            {...field('thresholdPaceSecPerKm')}
          />
          <ZoneTable
            name={sportName('run')}
            sport="run"
            threshold={{ thresholdPaceSecPerKm: user.thresholdPaceSecPerKm }}
          />
        </Card>
      </Section>
      <Section title={sportName('bike')}>
        <Card>
          <NumberField label={t('ftp')} hint={t('ftpHint')} unit={t('watts')} {...field('ftpW')} />
          <ZoneTable name={sportName('bike')} sport="bike" threshold={{ ftpW: user.ftpW }} />
        </Card>
      </Section>
      <Section title={sportName('swim')}>
        <Card>
          <PaceField
            label={t('css')}
            hint={t('cssHint')}
            unit={t('per100', { unit: poolUnit })}
            storedPerM={100}
            shownPerM={100 * METRES_PER[poolUnit]}
            {...field('cssSecPer100m')}
          />
          <CssTest unit={poolUnit} onResult={(cssSecPer100m) => form.change({ cssSecPer100m })} />
          <ZoneTable
            name={sportName('swim')}
            sport="swim"
            threshold={{ cssSecPer100m: user.cssSecPer100m }}
          />
        </Card>
      </Section>
      <Section title={t('heartRate')}>
        <Card>
          <Row top>
            <NumberField grow label={t('maxHr')} unit={t('bpm')} {...field('maxHr')} />
            <NumberField grow label={t('birthYear')} {...field('birthYear')} />
          </Row>
          {!user.maxHr && (
            <Text kind="caption">{t(user.birthYear ? 'assumedFromAge' : 'assumed', { maxHr })}</Text>
          )}
          <ZoneTable
            name={t('heartRate')}
            sport="functional"
            threshold={{ maxHr: (user.maxHr ?? user.birthYear) && maxHr }}
          />
        </Card>
      </Section>
      <Section title={t('division')}>
        <Card gap="xs">
          <ChipGroup label={t('division')}>
            {DIVISIONS.map((division) => (
              <Chip
                key={division}
                label={t(division)}
                selected={form.value.division === division}
                onPress={() =>
                  form.change({ division: form.value.division === division ? undefined : division })
                }
              />
            ))}
          </ChipGroup>
          <Text kind="caption">{t('divisionHint')}</Text>
        </Card>
      </Section>
      {lifts ? null : liftSection}
    </Screen>
  );
}
