import { startOfToday } from 'date-fns/startOfToday';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';

import { FieldMessage } from '@/components/ui/fieldMessage';
import { PickerField } from '@/components/ui/pickerField';
import { formatReleaseDay, formatReleaseHour } from '@/lib/schedule/releaseLabels';
import { combineDayAndTime } from '@/lib/schedule/releaseTimes';
import { useServices } from '@/providers/servicesProvider';

type ReleaseTimeFieldsProps = {
  value: Date;
  onChange: (time: Date) => void;
  error?: string | null;
};

function getTimeZoneName(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone.replaceAll('_', ' ');
}

export function ReleaseTimeFields({ value, onChange, error }: ReleaseTimeFieldsProps) {
  const { DateTimePicker } = useServices();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const pickerProps = { value, onClose: () => setOpenPicker(null) };

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <PickerField
          label="Date"
          placeholder="Choose"
          icon={Calendar}
          value={formatReleaseDay(value)}
          onPress={() => setOpenPicker('date')}
          className="flex-[3]"
        />
        <PickerField
          label="Time"
          placeholder="Choose"
          icon={Clock}
          value={formatReleaseHour(value)}
          onPress={() => setOpenPicker('time')}
          className="flex-[2]"
        />
      </View>
      <FieldMessage error={error} hint={`In your time zone, ${getTimeZoneName()}`} />
      <DateTimePicker
        {...pickerProps}
        isOpen={openPicker === 'date'}
        mode="date"
        title="Release date"
        minimumDate={startOfToday()}
        onConfirm={(day) => onChange(combineDayAndTime(day, value))}
      />
      <DateTimePicker
        {...pickerProps}
        isOpen={openPicker === 'time'}
        mode="time"
        title="Release time"
        onConfirm={(time) => onChange(combineDayAndTime(value, time))}
      />
    </View>
  );
}
