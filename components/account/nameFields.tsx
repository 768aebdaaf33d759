import Check from 'lucide-react-native/icons/check';
import { useController, useFormContext } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Field } from '@/components/ui/field';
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

function HandleField() {
  const { field, fieldState } = useController<NameValues>({ name: 'handle' });
  const { ref, value, onChange, onBlur } = field;
  const status = useHandleStatus(value);

  return (
    <Field
      ref={ref}
      label="Handle"
      prefix="@"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      hint={HANDLE_HINT}
      error={fieldState.error?.message}
      trailing={fieldState.error ? null : <HandleStatusMark status={status} />}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="done"
    />
  );
}

function DisplayNameField() {
  const { setFocus } = useFormContext<NameValues>();
  const { field, fieldState } = useController<NameValues>({ name: 'displayName' });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Field
      ref={ref}
      label="Display name"
      placeholder="Your name or a pen name"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => setFocus('handle')}
    />
  );
}

/** The display name and handle of the surrounding `FormProvider`, with a live handle check. */
export function NameFields() {
  return (
    <>
      <DisplayNameField />
      <HandleField />
    </>
  );
}
