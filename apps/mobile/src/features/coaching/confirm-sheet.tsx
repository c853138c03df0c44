import type { ReactNode } from 'react';
import { Button, Notice, Row, Sheet, Text } from '@/components/ui';
import { commonText } from '@/i18n';
import { useCall } from '@/store';

interface ConfirmSheetProps {
  /** Also the button that does it. */
  title: string;
  detail: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** For ending a link, which cannot be undone. */
export function ConfirmSheet({ title, detail, onConfirm, onClose }: ConfirmSheetProps): ReactNode {
  const { isBusy, failure, run } = useCall();
  const confirm = async (): Promise<unknown> => (await run(onConfirm)) && onClose();
  const footer = (
    <Row>
      <Button grow label={commonText('cancel')} onPress={onClose} />
      <Button grow kind="danger" label={title} busy={isBusy} onPress={confirm} />
    </Row>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{detail}</Text>
      {failure && <Notice tone="bad" text={failure} />}
    </Sheet>
  );
}
