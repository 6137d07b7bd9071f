import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} message={message} onDismiss={onCancel}>
      <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={onConfirm} />
      <Button variant="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
    </Sheet>
  );
}
