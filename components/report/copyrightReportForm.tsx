import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { FormField } from '@/components/ui/formField';
import { Text } from '@/components/ui/text';
import { useFileReport } from '@/hooks/claims/useFileReport';
import { copyrightReportSchema, MAX_STATEMENT_LENGTH } from '@/lib/claims/schemas';

import { type ReportFormProps, ReportFormScreen } from './reportFormScreen';

const STATEMENTS = [
  {
    name: 'hasGoodFaith',
    label: 'I believe in good faith that neither the rights holder nor the law allows this use.',
  },
  {
    name: 'isAccurate',
    label: 'This report is accurate, and I hold the rights or act for the person who does.',
  },
] as const;

export function CopyrightReportForm({ title, subject, heading, refusedClaim }: ReportFormProps) {
  const filing = useFileReport(subject, refusedClaim?.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(copyrightReportSchema),
    defaultValues: {
      description: refusedClaim?.description ?? '',
      originalSource: refusedClaim?.originalSource ?? '',
      hasGoodFaith: false,
      isAccurate: false,
    },
  });
  const submitReport = handleSubmit(({ description, originalSource }) =>
    filing.mutate({ kind: 'copyright', description, originalSource, statementsConfirmed: true }),
  );

  return (
    <ReportFormScreen title={title} filing={filing} formState={formState} onSubmit={submitReport}>
      {heading}
      <FormField
        control={control}
        name="description"
        label="What was copied?"
        placeholder="Name your work, and the chapters or passages that copy it."
        multiline
        characterLimit={MAX_STATEMENT_LENGTH}
      />
      <FormField
        control={control}
        name="originalSource"
        label="Original source"
        placeholder="A link, or a title and publisher"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Card className="px-3.5 py-1">
        {STATEMENTS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState: { error } }) => (
              <View className={error ? 'pb-2' : undefined}>
                <Checkbox label={label} isChecked={field.value} onChange={field.onChange} />
                <FieldMessage error={error?.message} />
              </View>
            )}
          />
        ))}
      </Card>
      <Text variant="caption" color="textTertiary">
        The author will see what you write here, but not your name or email.
      </Text>
    </ReportFormScreen>
  );
}
