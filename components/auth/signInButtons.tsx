import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { type IdentityProvider, useProviderSignIn } from '@/hooks/auth/useProviderSignIn';
import { useServices } from '@/providers/servicesProvider';

import { AppleLogo, GoogleLogo } from './providerLogos';

export function SignInButtons() {
  const { appleSignIn, googleSignIn } = useServices();
  const signIn = useProviderSignIn();

  function getProviderProps(provider: IdentityProvider) {
    const isLoading = signIn.isPending && signIn.variables === provider;
    return {
      isLoading,
      disabled: signIn.isPending && !isLoading,
      onPress: () => signIn.mutate(provider),
    };
  }

  return (
    <View className="gap-3">
      <Button
        label="Continue with email"
        icon={Mail}
        disabled={signIn.isPending}
        onPress={() => router.navigate('/email')}
      />
      {appleSignIn.isAvailable && (
        <Button
          label="Continue with Apple"
          variant="light"
          leading={<AppleLogo />}
          {...getProviderProps('apple')}
        />
      )}
      {googleSignIn.isAvailable && (
        <Button
          label="Continue with Google"
          variant="secondary"
          leading={<GoogleLogo />}
          {...getProviderProps('google')}
        />
      )}
    </View>
  );
}
