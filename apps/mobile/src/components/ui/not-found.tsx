import type { ReactNode } from 'react';
import { commonText } from '@/i18n';
import { Button } from './button';
import { openTab } from './navigation';
import { EmptyState } from './notice';
import { Screen } from './screen';

/** The whole screen for an address whose subject was deleted or never existed. */
export function NotFound({ text, detail }: { text: string; detail?: string }): ReactNode {
  return (
    <Screen title={commonText('notFound')}>
      <EmptyState icon="map-marker-question-outline" title={text} detail={detail}>
        <Button label={commonText('toToday')} onPress={() => openTab('/')} />
      </EmptyState>
    </Screen>
  );
}
