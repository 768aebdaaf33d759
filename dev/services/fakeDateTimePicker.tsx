import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { colors } from '@/lib/theme/colors';
import { fonts } from '@/lib/theme/fonts';
import { radii } from '@/lib/theme/metrics';
import type { DateTimePickerProps } from '@/types/services';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const INPUT_STYLE = {
  padding: 14,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.field,
  background: colors.card,
  color: colors.textPrimary,
  colorScheme: 'dark',
  fontFamily: fonts.sans.regular,
  fontSize: 16,
};

function BrowserInput(props: DateTimePickerProps) {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onClose } = props;
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(value, inputFormat));
  const selectedValue = parse(text, inputFormat, value);
  const formatLimit = (limit?: Date) =>
    limit && mode === 'date' ? format(limit, inputFormat) : undefined;

  function confirmSelection() {
    onConfirm(selectedValue);
    onClose();
  }

  return (
    <View className="gap-4">
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={formatLimit(minimumDate)}
        max={formatLimit(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button label="Done" disabled={!isValid(selectedValue)} onPress={confirmSelection} />
    </View>
  );
}

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <BrowserInput {...props} />
    </Sheet>
  );
}
