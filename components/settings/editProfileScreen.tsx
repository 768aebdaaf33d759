import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { NameFields } from '@/components/account/nameFields';
import { Avatar } from '@/components/ui/avatar';
import { FormField } from '@/components/ui/formField';
import { Text } from '@/components/ui/text';
import { useUpdateProfile } from '@/hooks/account/useUpdateProfile';
import { showProfileError } from '@/lib/account/profileError';
import { MAX_BIO_LENGTH, profileSchema } from '@/lib/account/profileSchema';
import { useCurrentUser } from '@/providers/sessionProvider';

import { SettingsFormScreen } from './settingsFormScreen';

export function EditProfileScreen() {
  const { displayName, handle, bio, email } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, handle, bio },
  });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  const updateProfile = useUpdateProfile((error) => showProfileError(error, form.setError));

  return (
    <SettingsFormScreen
      title="Edit profile"
      isDirty={form.formState.isDirty}
      saveState={updateProfile}
      onSave={form.handleSubmit((profile) => updateProfile.mutate(profile))}
    >
      <View className="items-center">
        <Avatar name={typedName.trim() || displayName} seed={handle} size={84} />
      </View>
      <FormProvider {...form}>
        <NameFields />
      </FormProvider>
      <FormField
        control={form.control}
        name="bio"
        label="Bio"
        placeholder="What do you write, or love to read?"
        multiline
        characterLimit={MAX_BIO_LENGTH}
      />
      <Text variant="caption" color="textTertiary">
        {email && `Signed in as ${email}. `}
        Your email and date of birth are never shown.
      </Text>
    </SettingsFormScreen>
  );
}
