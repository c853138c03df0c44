import type { Provider } from '@multisport/shared/connections';
import { useState, type ReactNode } from 'react';
import { Button, Column, Notice, Sheet, SwitchRow, Text } from '@/components/ui';
import { connectionsText as t } from '@/i18n/en/connections';
import { useCall } from '@/store';
import { disconnect } from './actions';

export function DisconnectSheet({
  provider,
  onClose,
}: {
  provider: Provider;
  onClose: () => void;
}): ReactNode {
  const [erasesData, setErasesData] = useState(false);
  const call = useCall();
  const submit = async (): Promise<void> => {
    if (await call.run(() => disconnect(provider, erasesData))) onClose();
  };
  return (
    <Sheet
      title={t('onSource', { action: t('disconnect'), source: t(provider) })}
      onClose={onClose}
      footer={<Button kind="danger" tall label={t('disconnect')} busy={call.isBusy} onPress={submit} />}
    >
      <Column>
        <Text tone="softInk">{t('disconnectDetail')}</Text>
        <SwitchRow
          label={t('eraseData')}
          hint={t('eraseDataHint')}
          value={erasesData}
          onChange={setErasesData}
        />
        {call.failure ? <Notice tone="bad" text={call.failure} /> : null}
      </Column>
    </Sheet>
  );
}
