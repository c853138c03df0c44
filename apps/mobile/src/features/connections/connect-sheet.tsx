import {
  connectRequestSchema,
  HEALTH_DEVICES,
  SIGN_IN_KINDS,
  type ConnectRequest,
  type Provider,
} from '@multisport/shared/connections';
import type { AssistantStatus } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { Button, Column, Notice, Segments, Sheet, SwitchRow, Text, TextField } from '@/components/ui';
import { translateMessage } from '@/i18n';
import { connectionsText as t } from '@/i18n/en/connections';
import { updateUser, useCall, useUser } from '@/store';
import { connect } from './actions';
import { useServerValue } from './use-server-value';

/** Says in plain words what connecting allows, and takes the API key where one is needed. */
export function ConnectSheet({ provider, onClose }: { provider: Provider; onClose: () => void }): ReactNode {
  const { allowsLanguageModel = false } = useUser();
  const model = useServerValue<AssistantStatus>('/ai/status')?.model;
  const [apiKey, setApiKey] = useState('');
  const [healthDevice, setHealthDevice] = useState<ConnectRequest['healthDevice']>();
  const [keyFault, setKeyFault] = useState<string>();
  const [isTried, setIsTried] = useState(false);
  const call = useCall();
  const needsKey = SIGN_IN_KINDS[provider] === 'key';
  const source = t(provider);

  const submit = async (): Promise<void> => {
    const { data, error } = connectRequestSchema.safeParse(needsKey ? { apiKey, healthDevice } : {});
    setKeyFault(error?.issues.map(({ message }) => translateMessage(message))[0]);
    setIsTried(true);
    if (needsKey && !healthDevice) return;
    if (data && (await call.run(() => connect(provider, data)))) onClose();
  };

  return (
    <Sheet
      title={t('onSource', { action: t('connect'), source })}
      onClose={onClose}
      footer={<Button kind="main" label={t('agree')} busy={call.isBusy} onPress={submit} />}
    >
      <Column>
        <Text tone="softInk">{`${t('consentStore', { source })} ${t('consentCoach')}`}</Text>
        {needsKey && (
          <>
            <TextField
              label={t('apiKey')}
              hint={t('apiKeyHint')}
              error={keyFault ?? call.failure}
              value={apiKey}
              onChange={setApiKey}
              onSubmitEditing={submit}
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="off"
            />
            <Column gap="xs">
              <Text kind="label">{t('healthDevice')}</Text>
              <Segments
                label={t('healthDevice')}
                options={HEALTH_DEVICES.map((value) => ({ value, label: t(value) }))}
                value={healthDevice}
                onChange={setHealthDevice}
              />
              {isTried && !healthDevice && (
                <Text kind="caption" tone="bad" role="alert">
                  {t('chooseDevice')}
                </Text>
              )}
              {healthDevice === 'oura' && <Text kind="caption">{t('ouraNote')}</Text>}
            </Column>
          </>
        )}
        {model && (
          <SwitchRow
            label={t('consentModel')}
            hint={t('consentModelHint', model)}
            value={allowsLanguageModel}
            onChange={(isAllowed) => updateUser({ allowsLanguageModel: isAllowed })}
          />
        )}
        {!needsKey && call.failure ? <Notice tone="bad" text={call.failure} /> : null}
      </Column>
    </Sheet>
  );
}
