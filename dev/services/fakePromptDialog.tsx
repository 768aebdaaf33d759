import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import type { PromptDialogProps } from '@/types/services';

import { DialogFrame } from './dialogFrame';

export function FakePromptDialog(props: PromptDialogProps) {
  const { isOpen, title, message, inputLabel, value, onChangeText } = props;
  const { confirmLabel, isConfirmDisabled, onConfirm, onClose } = props;
  if (!isOpen) return null;

  return (
    <DialogFrame title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Field label={inputLabel} value={value} onChangeText={onChangeText} />
      <Button
        label={confirmLabel}
        variant="danger"
        disabled={isConfirmDisabled}
        onPress={onConfirm}
      />
      <Button label="Cancel" variant="quiet" size="small" onPress={onClose} />
    </DialogFrame>
  );
}
