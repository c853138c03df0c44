import type { ReactNode } from 'react';
import { NotFound } from '@/components/ui';
import { shellText as t } from '@/i18n/en/shell';

export function NotFoundScreen(): ReactNode {
  return <NotFound text={t('notFoundDetail')} />;
}
