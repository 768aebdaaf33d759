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

const inputStyle = [
  autoHeightStyle,
  { minHeight: 48, maxHeight: 96, lineHeight: 24, paddingTop: 12, paddingBottom: 12 },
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
      style={inputStyle}
    />
  );
}
