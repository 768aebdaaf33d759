import Check from 'lucide-react-native/icons/check';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { FormField } from '@/components/ui/formField';
import { type HandleStatus, useHandleStatus } from '@/hooks/account/useHandleStatus';
import { HANDLE_HINT, type NameValues } from '@/lib/account/profileSchema';
import { colors } from '@/lib/theme/colors';

function HandleStatusMark({ status }: { status: HandleStatus }) {
  if (status === 'available') return <Badge label="Available" tone="success" icon={Check} />;
  if (status === 'taken') return <Badge label="Taken" tone="danger" />;
  if (status === 'checking') {
    return <ActivityIndicator aria-label="Checking handle" color={colors.textTertiary} />;
  }
  return null;
}

/** The display name and handle of the surrounding `FormProvider`, with a live handle check. */
export function NameFields() {
  const { control, setFocus } = useFormContext<NameValues>();
  const { errors } = useFormState({ control, name: 'handle' });
  const handleStatus = useHandleStatus(useWatch({ control, name: 'handle' }));

  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        placeholder="Your name or a pen name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        prefix="@"
        hint={HANDLE_HINT}
        trailing={errors.handle ? null : <HandleStatusMark status={handleStatus} />}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}
