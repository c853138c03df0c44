import type { Change } from '@multisport/shared/records';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, EmptyState, Row, Screen, Text } from '@/components/ui';
import { translateMessage } from '@/i18n';
import { shellText as t } from '@/i18n/en/shell';
import { discardRefused, useReplicaState } from '@/store';

const EDITORS: Partial<Record<string, (id: string) => string>> = {
  user: () => '/settings',
  session: (id) => `/log?sessionId=${id}`,
  workoutTemplate: (id) => `/builder?templateId=${id}`,
  plannedWorkout: (id) => `/builder?planId=${id}`,
  program: (id) => `/program/${id}`,
  exercise: (id) => `/exercise/${id}`,
  goal: () => '/goals',
};

function titleOf({ data }: Change): string {
  const names = [
    data?.title,
    data?.name,
    (data?.templateSnapshot as { title?: unknown } | undefined)?.title,
    data?.localDate,
    data?.date,
  ];
  return names.find((name): name is string => typeof name === 'string' && name !== '') ?? t('record');
}

export function RefusedScreen(): ReactNode {
  const refused = [...useReplicaState((state) => state.outbox)].filter(([, entry]) => entry.refusal);
  return (
    <Screen width="form" title={t('refusedTitle')}>
      {refused.length > 0 ? (
        <Text tone="softInk">{t('refusedDetail')}</Text>
      ) : (
        <EmptyState icon="cloud-check-outline" title={t('noneRefused')} detail={t('noneRefusedDetail')} />
      )}
      {refused.map(([key, { change, refusal = '' }]) => {
        const editor = change.deleted ? undefined : EDITORS[change.collection]?.(change.id);
        return (
          <Card key={key}>
            <Text kind="lead">{titleOf(change)}</Text>
            <Text tone="bad">{translateMessage(refusal)}</Text>
            <Row>
              {editor ? <Button grow label={t('fix')} onPress={() => router.push(editor as Href)} /> : null}
              <Button grow kind="danger" label={t('discard')} onPress={() => discardRefused(key)} />
            </Row>
          </Card>
        );
      })}
    </Screen>
  );
}
