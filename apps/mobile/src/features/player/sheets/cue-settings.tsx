import type { Sensor } from '@multisport/shared/player';
import { useState, type ReactNode } from 'react';
import { Button, Card, Column, Item, Notice, Screen, Section, SwitchRow, Text } from '@/components/ui';
import { playerText as t } from '@/i18n/en/player';
import { sensors } from '@/platform/sensors';
import { CUE_SWITCHES, usePlayerSettings } from '../engine/settings';

function SensorRow({ sensor }: { sensor: Sensor }): ReactNode {
  const device = usePlayerSettings((settings) => settings[sensor]);
  const [search, setSearch] = useState<'searching' | 'noSensorFound' | 'noBluetooth'>();
  const title = t(sensor === 'hr' ? 'hr' : 'powerMeter');

  const pair = (): void => {
    setSearch('searching');
    sensors.find(sensor).then(
      (found) => {
        usePlayerSettings.setState({ [sensor]: found });
        setSearch(found ? undefined : 'noSensorFound');
      },
      () => setSearch('noBluetooth'),
    );
  };
  const action = device ? (
    <Button
      label={t('forget')}
      aria-label={t('forgetNamed', { sensor: title })}
      onPress={() => usePlayerSettings.setState({ [sensor]: undefined })}
    />
  ) : (
    <Button
      label={t('pair')}
      aria-label={t('pairNamed', { sensor: title })}
      busy={search === 'searching'}
      onPress={pair}
    />
  );
  return (
    <Column gap="xs">
      <Item
        bare
        icon={sensor === 'hr' ? 'heart-pulse' : 'flash'}
        title={title}
        detail={device ? device.name || t('paired') : t('notPaired')}
        trailing={action}
      />
      {search && search !== 'searching' && <Notice tone="bad" text={t(search)} />}
    </Column>
  );
}

export function CueSettings(): ReactNode {
  const settings = usePlayerSettings((all) => all);
  return (
    <>
      <Section title={t('cues')}>
        <Card gap="xs">
          {CUE_SWITCHES.map((name) => (
            <SwitchRow
              key={name}
              label={t(name)}
              hint={name === 'alerts' ? t('alertsHint') : undefined}
              value={settings[name]}
              onChange={(isOn) => usePlayerSettings.setState({ [name]: isOn })}
            />
          ))}
        </Card>
        <Text kind="caption">{t('cuesHint')}</Text>
      </Section>
      <Section title={t('sensors')}>
        <Card gap="sm">
          {sensors.isSupported ? (
            <>
              <SensorRow sensor="hr" />
              <SensorRow sensor="watts" />
            </>
          ) : (
            <Text tone="softInk">{t('sensorsUnsupported')}</Text>
          )}
        </Card>
      </Section>
    </>
  );
}

export function CueSettingsScreen(): ReactNode {
  return (
    <Screen width="form" title={t('settings')}>
      <CueSettings />
    </Screen>
  );
}
