import type { ReactNode } from 'react';

import { Button } from './button';
import { FieldMessage } from './fieldMessage';
import { Sheet } from './sheet';

type ConfirmSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, so it can stay open to show `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isSubmitting?: boolean;
  error?: string | null;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = false,
  isSubmitting = false,
  error,
  ...props
}: ConfirmSheetProps) {
  return (
    <Sheet
      {...props}
      description={message}
      // A sheet that closed during the request could not show its error.
      isDismissible={!isSubmitting}
      footer={
        <>
          <FieldMessage error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isSubmitting}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel}
            variant="quiet"
            size="small"
            disabled={isSubmitting}
            onPress={props.onClose}
          />
        </>
      }
    />
  );
}
