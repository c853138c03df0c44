import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { accountText as t } from '@/i18n/en/account';
import { updateUser, useUser } from '@/store';
import { ProfileFields, type Profile } from './profile-fields';

export function ProfileScreen(): ReactNode {
  const user = useUser();
  const [sportsError, setSportsError] = useState<string>();

  const change = (fields: Partial<Profile>): void => {
    const isLastSport = fields.sports?.length === 0;
    setSportsError(isLastSport ? t('noSport') : undefined);
    if (!isLastSport) updateUser(fields);
  };
  return (
    <Screen width="form" title={t('profile')}>
      <ProfileFields profile={user} sportsError={sportsError} onChange={change} />
    </Screen>
  );
}
