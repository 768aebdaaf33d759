import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { DateTimePickerProps } from '@/types/services';

/** Android's picker is a system dialog. It opens once, because each `open` resets the selection. */
function AndroidPicker(props: DateTimePickerProps) {
  const { isOpen, mode, value, minimumDate, maximumDate, onConfirm, onClose } = props;

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      // The calendar takes one swipe a month, which is too slow for a date decades away.
      display: mode === 'date' && !minimumDate ? 'spinner' : 'default',
      onValueChange: (_event, selectedValue) => {
        onConfirm(selectedValue);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);

  return null;
}

function IosSpinner(props: DateTimePickerProps) {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onClose } = props;
  const [selectedValue, setSelectedValue] = useState(value);

  function confirmSelection() {
    onConfirm(selectedValue);
    onClose();
  }

  return (
    <View className="gap-3">
      <NativeDateTimePicker
        accessibilityLabel={title}
        mode={mode}
        display="spinner"
        themeVariant="dark"
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={confirmSelection} />
    </View>
  );
}

/** iOS's picker is an inline view, so it gets a sheet. */
function IosPicker(props: DateTimePickerProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <IosSpinner {...props} />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
