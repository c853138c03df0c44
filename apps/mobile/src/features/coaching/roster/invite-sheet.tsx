import { inviteExpiryMs, inviteLinkOf } from '@multisport/shared/coaching';
import { emailField, type CoachLink } from '@multisport/shared/records';
import { useState, type ReactNode } from 'react';
import { Button, Column, IconButton, Notice, Row, Section, Sheet, Text, TextField } from '@/components/ui';
import { joinParts } from '@/features/workout-view';
import { translateMessage } from '@/i18n';
import { coachingText as t } from '@/i18n/en/coaching';
import { shareText } from '@/platform/share-text';
import { api, serverUrlOf, syncNow, useRecords, useUser, useCall } from '@/store';

const DAY_MS = 86_400_000;

function expiryText(invite: CoachLink): string {
  const leftMs = inviteExpiryMs(invite) - Date.now();
  return leftMs > 0 ? t('expires', { count: Math.max(1, Math.round(leftMs / DAY_MS)) }) : t('expired');
}

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { id: coachId } = useUser();
  const pending = useRecords('coachLink')
    .filter((link) => link.coachId === coachId && link.status === 'pending')
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const [typed, setTyped] = useState('');
  const [fault, setFault] = useState<string>();
  const [news, setNews] = useState<string>();
  const { isBusy, failure, run } = useCall();

  const change = (call: () => Promise<unknown>): Promise<boolean> => {
    setNews(undefined);
    return run(() => call().then(syncNow));
  };
  const send = async (): Promise<void> => {
    const { data: email, error } = emailField.safeParse(typed);
    setFault(error && translateMessage(error.issues[0]?.message ?? ''));
    if (!email || !(await change(() => api.post('/invites', { email })))) return;
    setTyped('');
    setNews(t('inviteSent', { email }));
  };
  const share = (code: string): Promise<void> =>
    shareText(t('inviteMessage', { code, link: inviteLinkOf(serverUrlOf(''), code) })).then(
      (outcome) => setNews(outcome === 'copied' ? t('copied') : undefined),
      () => setNews(t('notShared', { code })),
    );

  return (
    <Sheet title={t('invite')} onClose={onClose}>
      <TextField
        label={t('inviteEmail')}
        hint={t('inviteEmailHint')}
        error={fault}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={send}
      />
      <Row>
        <Button
          grow
          tall
          label={t('makeCode')}
          disabled={isBusy}
          onPress={() => change(() => api.post('/invites', {}))}
        />
        <Button grow kind="main" label={t('sendInvite')} disabled={isBusy} onPress={send} />
      </Row>
      {failure && <Notice tone="bad" text={failure} />}
      {news && <Notice tone="good" icon="check" text={news} />}
      {pending.length > 0 && (
        <Section title={t('pending')}>
          {pending.map((invite) => {
            const { id, inviteCode: code } = invite;
            return (
              <Row key={id} gap="none">
                <Column gap="none" grow>
                  <Text kind="heading" selectable>
                    {code}
                  </Text>
                  <Text kind="caption">{joinParts(invite.inviteEmail, expiryText(invite))}</Text>
                </Column>
                <IconButton
                  icon="link-variant"
                  label={t('shareInvite', { code })}
                  onPress={() => share(code)}
                />
                <IconButton
                  icon="trash-can-outline"
                  tone="softInk"
                  label={t('cancelInvite', { code })}
                  onPress={() => change(() => api.delete(`/links/${id}`))}
                />
              </Row>
            );
          })}
        </Section>
      )}
    </Sheet>
  );
}
