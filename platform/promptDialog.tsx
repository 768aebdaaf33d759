import Dialog from 'react-native-dialog';

import { colors } from '@/lib/theme/colors';
import type { PromptDialogProps } from '@/types/services';

export function PromptDialog(props: PromptDialogProps) {
  const { isOpen, title, message, inputLabel, value, onChangeText } = props;
  const { confirmLabel, isConfirmDisabled, onConfirm, onClose } = props;

  return (
    <Dialog.Container visible={isOpen} onRequestClose={onClose} onBackdropPress={onClose}>
      <Dialog.Title accessibilityRole="header">{title}</Dialog.Title>
      <Dialog.Description>{message}</Dialog.Description>
      <Dialog.Input
        accessibilityLabel={inputLabel}
        placeholder={inputLabel}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Dialog.Button label="Cancel" color={colors.textPrimary} onPress={onClose} />
      <Dialog.Button
        label={confirmLabel}
        color={isConfirmDisabled ? colors.textTertiary : colors.danger}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
        bold
      />
    </Dialog.Container>
  );
}
