import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Checkbox } from '@/components/ui/checkbox';
import { OptionList } from '@/components/ui/optionList';
import { Text } from '@/components/ui/text';
import { useUpdateProfile } from '@/hooks/account/useUpdateProfile';
import { toggleLanguage } from '@/lib/account/languages';
import { languagesSchema } from '@/lib/account/profileSchema';
import { showRefusalToast } from '@/lib/api/errorToast';
import type { Language } from '@/lib/api/schema.gen';
import { LANGUAGE_OPTIONS } from '@/lib/labels/languages';
import { useCurrentUser } from '@/providers/sessionProvider';

import { SettingsFormScreen } from './settingsFormScreen';

function listSelectedFirst(languages: Language[]) {
  return [
    ...LANGUAGE_OPTIONS.filter(({ value }) => languages.includes(value)),
    ...LANGUAGE_OPTIONS.filter(({ value }) => !languages.includes(value)),
  ];
}

export function LanguagesScreen() {
  const { readingLanguages } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(languagesSchema),
    defaultValues: { readingLanguages },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'readingLanguages' });
  // Sorted once, so that a row keeps its index when it is checked.
  const [options] = useState(() => listSelectedFirst(readingLanguages));
  const updateProfile = useUpdateProfile(showRefusalToast);

  return (
    <SettingsFormScreen
      title="Reading languages"
      isDirty={form.formState.isDirty}
      saveState={updateProfile}
      error={fieldState.error?.message}
      onSave={form.handleSubmit((languages) => updateProfile.mutate(languages))}
    >
      <Text color="textSecondary">Discover and Search show stories in these languages only.</Text>
      <View>
        <OptionList
          options={options}
          renderOption={({ value, label, description }) => (
            <Checkbox
              label={label}
              description={description}
              isChecked={field.value.includes(value)}
              onChange={() => field.onChange(toggleLanguage(field.value, value))}
            />
          )}
        />
      </View>
    </SettingsFormScreen>
  );
}
