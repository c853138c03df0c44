import type { CoachLink } from '@multisport/shared/records';
import type { ReactNode } from 'react';
import { showToast, TextField, type TextFieldProps } from '@/components/ui';
import { coachedText as t } from '@/i18n/en/coached';
import { notifier } from '@/platform/notifier';
import { api, describeApiError, syncNow } from '@/store';

/** Gives why it was refused, or nothing once the athlete has joined. */
export async function joinCoach(
  inviteCode: string,
  replacesCoach?: boolean,
): Promise<{ code: string; message: string } | undefined> {
  try {
    const { data } = await api.post<CoachLink>('/invites/redeem', { inviteCode, replacesCoach });
    await syncNow();
    showToast(t('joined', { name: data.coachName }));
    // Assignments arrive whatever the answer.
    notifier.requestPermission().catch(() => false);
    return undefined;
  } catch (error) {
    const { code, message } = describeApiError(error);
    return { code, message: message.replace(/^inviteCode: /, '') };
  }
}

export function InviteCodeField({
  isOptional,
  ...field
}: Omit<TextFieldProps, 'label'> & { isOptional?: boolean }): ReactNode {
  return (
    <TextField
      label={t(isOptional ? 'optionalCode' : 'code')}
      hint={t('shared')}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...field}
    />
  );
}
