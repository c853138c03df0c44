import type { AssistantStatus } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { Button, Card, Row, Text } from '@/components/ui';
import { assistantText as t } from '@/i18n/en/assistant';
import { syncNow, updateUser } from '@/store';

export function allowModel(allowsLanguageModel: boolean | undefined): void {
  updateUser({ allowsLanguageModel });
  void syncNow();
}

export function ModelConsent({ model }: { model: NonNullable<AssistantStatus['model']> }): ReactNode {
  return (
    <Card>
      <Text kind="lead" role="heading" aria-level={2}>
        {t('consentTitle')}
      </Text>
      <Text kind="caption">{t('consentDetail', model)}</Text>
      <Row>
        <Button grow label={t('decline')} onPress={() => allowModel(false)} />
        <Button grow label={t('allow')} onPress={() => allowModel(true)} />
      </Row>
    </Card>
  );
}
