import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { FieldMessage } from './fieldMessage';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ValueRowProps = {
  label: string;
  value: string;
  error?: string | null;
  onPress: () => void;
  disabled?: boolean;
};

/** A setting's name and current value; a press opens its choices. */
export function ValueRow({ label, value, error, onPress, disabled }: ValueRowProps) {
  return (
    <View>
      <Touchable
        aria-label={`${label}, ${value}`}
        disabled={disabled}
        onPress={() => onPress()}
        className="min-h-[46px] flex-row items-center gap-1.5 py-2 pl-3.5 pr-3"
      >
        <View className="flex-1 flex-row flex-wrap gap-x-4">
          <Text color={error ? 'danger' : 'textSecondary'}>{label}</Text>
          <Text className="max-w-full grow text-right">{value}</Text>
        </View>
        <Icon icon={ChevronRight} size={16} color="textTertiary" />
      </Touchable>
      {error ? (
        <View className="px-3.5 pb-2">
          <FieldMessage error={error} />
        </View>
      ) : null}
    </View>
  );
}
