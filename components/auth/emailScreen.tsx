import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { useRequestEmailCode } from '@/hooks/auth/useEmailSignIn';
import { emailSchema, INVALID_EMAIL_MESSAGE } from '@/lib/account/credentials';
import { getRefusalMessage } from '@/lib/api/errorMessage';

import { StepHeading } from './stepHeading';

export function EmailScreen() {
  const form = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });
  const requestCode = useRequestEmailCode((email) =>
    router.navigate({ pathname: '/code', params: { email } }),
  );
  const submitEmail = form.handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email);
  });

  function changeEmail(email: string) {
    field.onChange(email);
    if (requestCode.isError) requestCode.reset();
  }

  return (
    <Screen
      header={<Header />}
      footer={<Button label="Send code" isLoading={requestCode.isPending} onPress={submitEmail} />}
    >
      <ScreenScrollView contentClassName="gap-6 px-5 pt-2">
        <StepHeading
          title="What’s your email?"
          description="We’ll send you a six-digit code, whether you’re new here or coming back. No password needed."
        />
        <Field
          label="Email"
          placeholder="name@example.com"
          value={field.value}
          onChangeText={changeEmail}
          onSubmitEditing={() => submitEmail()}
          error={
            fieldState.error?.message ??
            getRefusalMessage(requestCode.error, { validation_failed: INVALID_EMAIL_MESSAGE })
          }
          autoFocus
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
      </ScreenScrollView>
    </Screen>
  );
}
