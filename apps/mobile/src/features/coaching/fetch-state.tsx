import type { ReactNode } from 'react';
import { Notice, Text } from '@/components/ui';
import { commonText } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import type { Fetched } from './data/queries';

/** Says that something is on its way, could not be fetched, or is out of date. */
export function FetchState({ of: { data, failure, retry } }: { of: Fetched<unknown> }): ReactNode {
  const action = { label: commonText('retry'), onPress: retry };
  if (failure)
    return <Notice tone={data ? 'caution' : 'bad'} text={data ? t('stale') : failure} action={action} />;
  return data ? null : (
    <Text role="status" tone="softInk">
      {t('loading')}
    </Text>
  );
}
