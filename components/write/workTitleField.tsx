import { Keyboard } from 'react-native';

import { Field } from '@/components/ui/field';
import { autoHeightStyle, getTitleInputProps } from '@/components/write/titleInputProps';

type WorkTitleFieldProps = {
  value: string;
  error?: string;
  isLabelHidden?: boolean;
  onChange(title: string): void;
  onBlur?(): void;
};

// The maximum height ends between two lines, so that a longer title shows no partial line.
const inputStyle = [
  autoHeightStyle,
  { minHeight: 44, maxHeight: 84, lineHeight: 24, paddingTop: 12, paddingBottom: 8 },
];

export function WorkTitleField({ onChange, ...props }: WorkTitleFieldProps) {
  return (
    <Field
      {...props}
      {...getTitleInputProps(onChange, Keyboard.dismiss)}
      label="Title"
      placeholder="Title"
      isSerif
      autoCapitalize="words"
      returnKeyType="done"
      inputClassName="pb-1"
      style={inputStyle}
    />
  );
}
