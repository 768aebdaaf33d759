import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chipRow';
import { FieldLabel } from '@/components/ui/fieldLabel';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { MultiOptionSheet } from '@/components/ui/multiOptionSheet';
import { toggleLanguage } from '@/lib/account/languages';
import type { Language } from '@/lib/api/schema.gen';
import { getLanguageName, LANGUAGE_OPTIONS } from '@/lib/labels/languages';

const COMMON_LANGUAGES: Language[] = ['en', 'es', 'fr', 'de', 'pt', 'it'];

/** The reading languages of the surrounding `FormProvider`: common ones as chips, all in a sheet. */
export function LanguagesField() {
  const { field, fieldState } = useController<{ readingLanguages: Language[] }, 'readingLanguages'>(
    {
      name: 'readingLanguages',
    },
  );
  const [initialLanguages] = useState(field.value);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const chipLanguages = [...new Set([...initialLanguages, ...COMMON_LANGUAGES, ...field.value])];

  return (
    <View className="gap-0.5">
      <FieldLabel>I read in</FieldLabel>
      <ChipRow wraps>
        {chipLanguages.map((language) => {
          const isSelected = field.value.includes(language);
          return (
            <Chip
              key={language}
              role="checkbox"
              label={getLanguageName(language)}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => field.onChange(toggleLanguage(field.value, language))}
            />
          );
        })}
        <Chip label="More…" onPress={() => setIsSheetOpen(true)} />
      </ChipRow>
      <FieldMessage error={fieldState.error?.message} />
      <MultiOptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Reading languages"
        options={LANGUAGE_OPTIONS}
        values={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
