import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Card, Notice, Screen, Section, SwitchRow, Text } from '@/components/ui';
import { useCoachSettings } from '@/features/coaching';
import { usePlayerSettings } from '@/features/player';
import { accountDataText as t } from '@/i18n/en/account-data';
import { notificationAccess, type NotificationAccess } from '@/platform/notification-access';
import { notifier } from '@/platform/notifier';

function AccessNotice(): ReactNode {
  const [access, setAccess] = useState<NotificationAccess>();
  useEffect(() => {
    const read = (): void => void notificationAccess.read().then(setAccess);
    read();
    // It is changed in the system's settings, from which the user comes back here.
    const returning = AppState.addEventListener('change', read);
    return () => returning.remove();
  }, []);

  const ask = (): void => void notifier.requestPermission().then(notificationAccess.read).then(setAccess);
  const { openSettings } = notificationAccess;
  if (!access) return null;
  if (access === 'granted') return <Notice tone="good" icon="bell-check-outline" text={t('granted')} />;
  const actions = {
    unasked: { label: t('allow'), onPress: ask },
    blocked: openSettings && { label: t('openSettings'), onPress: openSettings },
    unsupported: undefined,
  };
  return <Notice tone="caution" icon="bell-off-outline" text={t(access)} action={actions[access]} />;
}

export function NotificationsScreen(): ReactNode {
  const { alerts } = usePlayerSettings();
  const { notifies } = useCoachSettings();
  return (
    <Screen width="form" title={t('notifications')}>
      <AccessNotice />
      <Section title={t('onThisDevice')}>
        <Card gap="sm">
          <SwitchRow
            label={t('timers')}
            hint={t('timersHint')}
            value={alerts}
            onChange={(isOn) => usePlayerSettings.setState({ alerts: isOn })}
          />
          <SwitchRow
            label={t('coachNews')}
            hint={t('coachNewsHint')}
            value={notifies}
            onChange={(isOn) => useCoachSettings.setState({ notifies: isOn })}
          />
        </Card>
        <Text kind="caption">{t('notificationsHint')}</Text>
      </Section>
    </Screen>
  );
}
