import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { cn } from '@/lib/cn';

import { Icon } from './icon';
import { IconButton } from './iconButton';
import { TextInput, type TextInputProps } from './textInput';

type SearchFieldProps = TextInputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, className, ...inputProps }: SearchFieldProps) {
  return (
    <View
      className={cn(
        'flex-row items-center gap-2.5 rounded-field border border-border bg-card pl-3.5 pr-0.5',
        className,
      )}
    >
      <Icon icon={Search} size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ flex: 1, minHeight: 48, paddingVertical: 10 }}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="textSecondary"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
