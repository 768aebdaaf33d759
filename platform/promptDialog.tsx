import Dialog from 'react-native-dialog';

import { colors } from '@/lib/theme/colors';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';
import type { PromptDialogProps } from '@/types/services';

export function PromptDialog(props: PromptDialogProps) {
  const { isOpen, title, message, inputLabel, value, onChangeText } = props;
  const { confirmLabel, isConfirmDisabled, onConfirm, onClose } = props;

  return (
    <Dialog.Container visible={isOpen} onRequestClose={onClose} onBackdropPress={onClose}>
      {/* The dialog does not scroll, so unlimited text would push its buttons off the screen. */}
      <Dialog.Title accessibilityRole="header" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Dialog.Title>
      <Dialog.Description maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{message}</Dialog.Description>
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
