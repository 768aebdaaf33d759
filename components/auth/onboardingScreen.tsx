import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { NameFields } from '@/components/account/nameFields';
import { LegalLink } from '@/components/legal/legalLink';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { Text } from '@/components/ui/text';
import { useCompleteOnboarding } from '@/hooks/account/useCompleteOnboarding';
import { calculateAge } from '@/lib/account/age';
import { getDeviceLanguage } from '@/lib/account/languages';
import { showProfileError } from '@/lib/account/profileError';
import { onboardingSchema } from '@/lib/account/profileSchema';
import type { OnboardingRequest } from '@/lib/api/schema.gen';
import { formatLongDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';

import { BirthDateField } from './birthDateField';
import { LanguagesField } from './languagesField';
import { OnboardingHeader } from './onboardingHeader';
import { StepHeading } from './stepHeading';

function describeBirthDate(birthDate: string): string {
  const age = formatCount(calculateAge(birthDate), 'year');
  return `You were born on ${formatLongDate(birthDate)}, so you’re ${age} old. This can’t be changed later.`;
}

function TermsNotice() {
  return (
    <View className="items-center pt-1">
      <Text variant="caption" color="textTertiary" className="text-center">
        By continuing, you accept our
      </Text>
      <View className="-mt-1 flex-row flex-wrap justify-center gap-x-2">
        <LegalLink document="terms" label="Terms" />
        <LegalLink document="content-rules" label="Content rules" />
        <LegalLink document="privacy" label="Privacy policy" />
      </View>
    </View>
  );
}

export function OnboardingScreen() {
  const [profileToConfirm, setProfileToConfirm] = useState<OnboardingRequest | null>(null);
  const form = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: {
      birthDate: '',
      displayName: '',
      handle: '',
      readingLanguages: [getDeviceLanguage()],
    },
  });
  const onboarding = useCompleteOnboarding((error) => {
    setProfileToConfirm(null);
    showProfileError(error, form.setError);
  });

  return (
    <Screen
      header={<OnboardingHeader isDirty={form.formState.isDirty} />}
      footer={
        <Button
          label="Start reading"
          isLoading={onboarding.isPending}
          onPress={form.handleSubmit((profile) => setProfileToConfirm(profile))}
        />
      }
    >
      <ScreenScrollView contentClassName="gap-5 px-5 pt-2">
        <StepHeading
          title="Make yourself at home"
          description="Your email and date of birth are never shown."
        />
        <FormProvider {...form}>
          <BirthDateField />
          <NameFields />
          <LanguagesField />
        </FormProvider>
      </ScreenScrollView>
      <ConfirmSheet
        isOpen={profileToConfirm !== null}
        onClose={() => setProfileToConfirm(null)}
        title="Is your date of birth right?"
        message={profileToConfirm ? describeBirthDate(profileToConfirm.birthDate) : undefined}
        confirmLabel="Yes, that’s right"
        cancelLabel="Change date"
        isSubmitting={onboarding.isPending}
        onConfirm={() => profileToConfirm && onboarding.mutate(profileToConfirm)}
      >
        <TermsNotice />
      </ConfirmSheet>
    </Screen>
  );
}
