import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, Item, ListSection, Screen, Section, Segments, Text } from '@/components/ui';
import { SubscriptionItem } from '@/features/billing';
import { CoachItem } from '@/features/coaching';
import { usePlaying } from '@/features/player';
import { joinParts, sportName } from '@/features/workout-view';
import { accountText as t } from '@/i18n/en/account';
import { accountDataText as dataText } from '@/i18n/en/account-data';
import { thresholdsText } from '@/i18n/en/thresholds';
import { signOut, updateUser, useReplicaState, useUser } from '@/store';
import { useAppearance } from '@/theme';
import { clearDevice } from './clear-device';
import { ExportItem } from './export-item';
import { deviceTimeZone, optionsOf } from './profile-fields';

const zoneName = (timeZone: string): string => timeZone.replaceAll('_', ' ').replaceAll('/', ' / ');

export function SettingsScreen(): ReactNode {
  const user = useUser();
  const { appearance } = useAppearance();
  const unsentCount = useReplicaState((state) => state.outbox.size);
  const playing = usePlaying();
  const zoneHere = deviceTimeZone();
  const weekStarts = [
    { value: 1, label: t('monday') },
    { value: 6, label: t('saturday') },
    { value: 0, label: t('sunday') },
  ];

  const leave = (): void => {
    router.dismissTo('/');
    signOut();
    clearDevice().catch(console.warn);
  };

  return (
    <Screen width="form" title={t('settings')} subtitle={user.email}>
      <ListSection title={t('training')}>
        <Item
          icon="account-outline"
          title={t('profile')}
          detail={joinParts(t(user.role), user.sports.map(sportName).join(', '))}
          onPress={() => router.push('/profile')}
        />
        <Item
          icon="speedometer"
          title={thresholdsText('title')}
          detail={thresholdsText('summary')}
          onPress={() => router.push('/zones')}
        />
        <CoachItem />
        <Item
          icon="volume-high"
          title={t('cues')}
          detail={t('cuesDetail')}
          onPress={() => router.push('/cues')}
        />
        <Item
          icon="bell-outline"
          title={dataText('notifications')}
          detail={dataText('notificationsDetail')}
          onPress={() => router.push('/notifications')}
        />
        <Item
          icon="heart-pulse"
          title={t('recovery')}
          detail={t('recoveryDetail')}
          onPress={() => router.push('/recovery')}
        />
        <Item
          icon="watch"
          title={t('connections')}
          detail={t('connectionsDetail')}
          onPress={() => router.push('/connections')}
        />
      </ListSection>
      <Section title={t('units')}>
        <Segments
          label={t('units')}
          options={optionsOf(['metric', 'imperial'])}
          value={user.units}
          onChange={(units) => updateUser({ units })}
        />
      </Section>
      <Section title={t('weekStart')}>
        <Segments
          label={t('weekStart')}
          options={weekStarts}
          value={user.weekStartsOn ?? 1}
          onChange={(weekStartsOn) => updateUser({ weekStartsOn })}
        />
      </Section>
      <Section title={t('appearance')}>
        <Segments
          label={t('appearance')}
          options={optionsOf(['system', 'dark', 'light'])}
          value={appearance}
          onChange={(chosen) => useAppearance.setState({ appearance: chosen })}
        />
      </Section>
      <ListSection title={dataText('yourData')}>
        <ExportItem title={dataText('export')} />
        <Item
          icon="tray-arrow-down"
          title={dataText('import')}
          detail={dataText('importDetail')}
          onPress={() => router.push('/import')}
        />
      </ListSection>
      <Section title={t('account')}>
        <Card flush>
          <SubscriptionItem />
          <Item icon="earth" title={t('timeZone')} detail={zoneName(user.timeZone ?? 'UTC')} />
          {user.timeZone !== zoneHere && (
            <Item
              icon="map-marker-outline"
              tone="accent"
              title={dataText('useDeviceZone')}
              detail={zoneName(zoneHere)}
              trailing={null}
              onPress={() => updateUser({ timeZone: zoneHere })}
            />
          )}
          <Item
            icon="delete-outline"
            tone="bad"
            title={dataText('delete')}
            detail={dataText('deleteDetail')}
            onPress={() => router.push('/delete-account')}
          />
        </Card>
        <Button label={t('signOut')} onPress={leave} />
        {playing && <Text kind="caption">{dataText('signOutPlaying')}</Text>}
        {unsentCount > 0 && <Text kind="caption">{t('signOutUnsent', { count: unsentCount })}</Text>}
      </Section>
    </Screen>
  );
}
