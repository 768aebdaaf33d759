import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ComponentType, type Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { colors } from '@/lib/theme/colors';
import { textVariants } from '@/lib/theme/typography';

export const IsInsideSheetContext = createContext(false);

export type TextInputProps = NativeProps & { ref?: Ref<NativeTextInput> };

// The sheet's input forwards a React Native TextInput, but declares gesture-handler's ref type.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

const baseStyle = {
  color: colors.textPrimary,
  fontFamily: textVariants.bodyLarge.fontFamily,
  fontSize: textVariants.bodyLarge.fontSize,
  paddingHorizontal: 0,
  minWidth: 0,
  // The frame around the input shows focus.
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

/** A themed input with no frame. Inside a sheet it also lifts the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accent}
      style={[baseStyle, style]}
      {...props}
    />
  );
}
