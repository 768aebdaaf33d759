import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { PickerField } from '@/components/ui/pickerField';
import { formatCalendarDate } from '@/lib/account/age';
import { formatLongDate } from '@/lib/format/dates';
import { useServices } from '@/providers/servicesProvider';

const LABEL = 'Date of birth';

export function BirthDateField() {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController<{ birthDate: string }>({ name: 'birthDate' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [today] = useState(() => new Date());

  return (
    <>
      <PickerField
        label={LABEL}
        value={field.value && formatLongDate(field.value)}
        placeholder="Choose a date"
        icon={Calendar}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      {/* Opening at today keeps the picker from suggesting a date that passes the age check. */}
      <DateTimePicker
        isOpen={isPickerOpen}
        mode="date"
        title={LABEL}
        value={field.value ? parseISO(field.value) : today}
        maximumDate={today}
        onConfirm={(date) => field.onChange(formatCalendarDate(date))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
