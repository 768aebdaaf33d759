import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { Text } from '@/components/ui/text';
import { useCountdown } from '@/hooks/auth/useCountdown';
import { useRequestEmailCode, useVerifyEmailCode } from '@/hooks/auth/useEmailSignIn';
import { EMAIL_CODE_LENGTH } from '@/lib/account/credentials';
import { getRefusalMessage } from '@/lib/api/errorMessage';
import { showToast } from '@/lib/toast';

import { CodeField } from './codeField';
import { StepHeading } from './stepHeading';

const RESEND_DELAY_SECONDS = 30;
const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or send a new one.';

export function CodeScreen({ email }: { email: string }) {
  const [code, setCode] = useState('');
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const verifyCode = useVerifyEmailCode(email);
  const resendCode = useRequestEmailCode(() => {
    setCode('');
    verifyCode.reset();
    restart();
    showToast('We’ve sent a new code.', { tone: 'success' });
  });

  function changeCode(nextCode: string) {
    if (verifyCode.isPending || nextCode === code) return;
    setCode(nextCode);
    if (resendCode.isError) resendCode.reset();
    if (nextCode.length === EMAIL_CODE_LENGTH) verifyCode.mutate(nextCode);
    else verifyCode.reset();
  }

  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label="Continue"
          disabled={code.length < EMAIL_CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
        />
      }
    >
      <ScreenScrollView contentClassName="gap-6 px-5 pt-2">
        <StepHeading title="Check your email" description={`Enter the code we sent to ${email}.`} />
        <CodeField
          value={code}
          onChange={changeCode}
          error={getRefusalMessage(resendCode.error ?? verifyCode.error, {
            invalid_credentials: WRONG_CODE_MESSAGE,
          })}
        />
        {remainingSeconds > 0 ? (
          <Text color="textSecondary">{`You can ask for a new code in ${remainingSeconds} s.`}</Text>
        ) : (
          <Button
            label="Send a new code"
            variant="link"
            size="small"
            className="-mx-2 -mt-3 self-start"
            isLoading={resendCode.isPending}
            onPress={() => resendCode.mutate(email)}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
