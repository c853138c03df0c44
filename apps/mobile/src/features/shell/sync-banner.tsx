import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Icon, Notice, Row, Text } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { commonText } from '@/i18n';
import { shellText as t } from '@/i18n/en/shell';
import { flushToDisk, listOf, useIsOffline, useReplicaState } from '@/store';
import { space, themedStyles } from '@/theme';

const useStyles = themedStyles((palette) => ({
  offline: {
    justifyContent: 'center',
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: palette.field,
  },
}));

function OfflineLine(): ReactNode {
  const styles = useStyles();
  const count = useReplicaState((state) => state.outbox.size);
  return (
    <Row role="status" style={styles.offline}>
      <Icon name="cloud-off-outline" size={16} tone="softInk" />
      <Text kind="caption">{joinParts(commonText('offline'), count > 0 && t('unsent', { count }))}</Text>
    </Row>
  );
}

/** Says, above every screen, when a write has not reached the disk or the server. */
export function WithSyncBanner({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const hasDiskFailure = useReplicaState((state) => state.diskFailure !== undefined);
  const refusedCount = useReplicaState(
    (state) => listOf(state.outbox).filter(({ refusal }) => refusal).length,
  );
  const isShown = isOffline || hasDiskFailure || refusedCount > 0;
  return (
    <>
      {isShown && (
        <Box style={{ paddingTop: insets.top }}>
          {hasDiskFailure && (
            <Notice
              tone="bad"
              text={t('diskFailure')}
              action={{ label: commonText('retry'), onPress: flushToDisk }}
            />
          )}
          {refusedCount > 0 && (
            <Notice
              tone="caution"
              text={t('refused', { count: refusedCount })}
              action={{ label: t('review'), onPress: () => router.navigate('/refused') }}
            />
          )}
          {isOffline && <OfflineLine />}
        </Box>
      )}
      <SafeAreaInsetsContext value={isShown ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
