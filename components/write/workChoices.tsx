import { useState } from 'react';

import { Card } from '@/components/ui/card';
import { MultiOptionSheet } from '@/components/ui/multiOptionSheet';
import { OptionSheet } from '@/components/ui/optionSheet';
import { ValueRow } from '@/components/ui/valueRow';
import type { WorkForm } from '@/hooks/authoring/useWorkForm';
import type { Warning } from '@/lib/api/schema.gen';
import { canRateMature } from '@/lib/authoring/canRateMature';
import { CATEGORY_OPTIONS } from '@/lib/labels/categories';
import { LANGUAGE_OPTIONS } from '@/lib/labels/languages';
import type { Option } from '@/lib/labels/option';
import {
  COMPLETION_OPTIONS,
  CONTENT_RATING_OPTIONS,
  WARNING_LABELS,
  WARNING_OPTIONS,
} from '@/lib/labels/work';
import { useCurrentUser } from '@/providers/sessionProvider';

const MINOR_RATING_OPTIONS = CONTENT_RATING_OPTIONS.map((option) =>
  option.value === 'mature'
    ? { ...option, disabled: true, description: 'Only authors aged 18 or older can choose this.' }
    : option,
);

export function WorkChoices({ form: { values, errors, saveChoice } }: { form: WorkForm }) {
  const { birthDate } = useCurrentUser();

  return (
    <Card className="p-0">
      <ChoiceRow
        label="Category"
        options={CATEGORY_OPTIONS}
        value={values.category}
        error={errors.category}
        onChange={(category) => saveChoice({ category })}
      />
      <ChoiceRow
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={values.language}
        error={errors.language}
        onChange={(language) => saveChoice({ language })}
      />
      <ChoiceRow
        label="Content rating"
        options={canRateMature(birthDate) ? CONTENT_RATING_OPTIONS : MINOR_RATING_OPTIONS}
        value={values.contentRating}
        error={errors.contentRating}
        onChange={(contentRating) => saveChoice({ contentRating })}
      />
      <WarningsRow warnings={values.warnings} onChange={(warnings) => saveChoice({ warnings })} />
      <ChoiceRow
        label="Status"
        options={COMPLETION_OPTIONS}
        value={values.completion}
        onChange={(completion) => saveChoice({ completion })}
      />
    </Card>
  );
}

type ChoiceRowProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  error?: string;
  onChange(value: Value): void;
};

function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  const { label, options, value, error, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? 'Choose';

  return (
    <>
      <ValueRow label={label} value={valueLabel} error={error} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onChange={(choice) => choice !== value && onChange(choice)}
      />
    </>
  );
}

type WarningsRowProps = { warnings: Warning[]; onChange(warnings: Warning[]): void };

/** Saves when the sheet closes, so that a published work gets one record for the whole choice. */
function WarningsRow({ warnings, onChange }: WarningsRowProps) {
  // Null until the author changes it, so that closing the sheet cannot undo another device's change.
  const [selection, setSelection] = useState<Warning[] | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = warnings.map((warning) => WARNING_LABELS[warning]).join(', ') || 'None';

  function openSheet() {
    setSelection(null);
    setIsOpen(true);
  }

  function closeSheet() {
    setIsOpen(false);
    if (selection && [...selection].sort().join() !== [...warnings].sort().join())
      onChange(selection);
  }

  return (
    <>
      <ValueRow label="Warnings" value={valueLabel} onPress={openSheet} />
      <MultiOptionSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="Warnings"
        description="Readers see these before they start."
        options={WARNING_OPTIONS}
        values={selection ?? warnings}
        onChange={setSelection}
      />
    </>
  );
}
