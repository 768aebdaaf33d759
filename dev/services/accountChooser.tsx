import { useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/listRow';

import { TEST_LOGINS } from '../testLogins';

import { DialogFrame } from './dialogFrame';

type ChoiceRequest = { title: string; resolve: (email: string | null) => void };

const useChoiceRequest = create<ChoiceRequest | null>(() => null);

/** Stands in for a provider's account chooser. Resolves to null when the user cancels. */
export async function chooseAccount(title: string): Promise<string | null> {
  const email = await new Promise<string | null>((resolve) =>
    useChoiceRequest.setState({ title, resolve }, true),
  );
  useChoiceRequest.setState(null, true);
  return email;
}

function AccountChooser({ title, resolve }: ChoiceRequest) {
  const [otherEmail, setOtherEmail] = useState('');
  return (
    <DialogFrame title={title} onClose={() => resolve(null)}>
      <View className="-mx-5">
        {TEST_LOGINS.map(({ email, description }) => (
          <ListRow
            key={email}
            title={description}
            subtitle={email}
            onPress={() => resolve(email)}
          />
        ))}
      </View>
      <Field
        label="Another address"
        value={otherEmail}
        onChangeText={setOtherEmail}
        keyboardType="email-address"
        autoCapitalize="none"
      />
      <Button label="Use this address" disabled={!otherEmail} onPress={() => resolve(otherEmail)} />
      <Button label="Cancel" variant="quiet" size="small" onPress={() => resolve(null)} />
    </DialogFrame>
  );
}

export function AccountChooserHost() {
  const request = useChoiceRequest();
  return request && <AccountChooser {...request} />;
}
