import type { Option } from '@/lib/labels/option';

import { Button } from './button';
import { Checkbox } from './checkbox';
import { OptionList } from './optionList';
import { Sheet, type SheetProps } from './sheet';

type MultiOptionSheetProps<Value> = Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'description'
> & {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
};

/** Chooses any number of options. Each change applies at once. */
export function MultiOptionSheet<Value extends string | number>({
  options,
  values,
  onChange,
  ...props
}: MultiOptionSheetProps<Value>) {
  function renderOption({ value, label, description, disabled }: Option<Value>) {
    return (
      <Checkbox
        label={label}
        description={description}
        disabled={disabled}
        isChecked={values.includes(value)}
        onChange={(isChecked) =>
          onChange(isChecked ? [...values, value] : values.filter((other) => other !== value))
        }
      />
    );
  }

  return (
    <Sheet {...props} footer={<Button label="Done" onPress={props.onClose} />}>
      <OptionList options={options} renderOption={renderOption} />
    </Sheet>
  );
}
