import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chipRow';
import { FieldLabel } from '@/components/ui/fieldLabel';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { FormField } from '@/components/ui/formField';
import { Text } from '@/components/ui/text';
import { useFileReport } from '@/hooks/claims/useFileReport';
import { CLAIM_KIND_LABELS } from '@/lib/claims/labels';
import { MAX_STATEMENT_LENGTH, otherReportSchema } from '@/lib/claims/schemas';

import { type ReportFormProps, ReportFormScreen } from './reportFormScreen';

const REASONS = otherReportSchema.shape.kind.options;

const PRIVACY_NOTES = {
  work: 'The author will see what you write here, but not your name or email.',
  author:
    'The author sees what you write only if a work is taken down, and never your name or email.',
};

export function OtherReportForm({ title, subject, heading, refusedClaim }: ReportFormProps) {
  const filing = useFileReport(subject, refusedClaim?.id);
  const { control, formState, handleSubmit } = useForm<z.infer<typeof otherReportSchema>>({
    resolver: zodResolver(otherReportSchema),
    defaultValues: {
      kind: REASONS.find((kind) => kind === refusedClaim?.kind),
      description: refusedClaim?.description ?? '',
    },
  });
  const submitReport = handleSubmit((fields) => filing.mutate(fields));

  return (
    <ReportFormScreen title={title} filing={filing} formState={formState} onSubmit={submitReport}>
      {heading}
      <Controller
        control={control}
        name="kind"
        render={({ field, fieldState }) => (
          <View role="radiogroup" aria-label="Reason" className="gap-1">
            <FieldLabel>Reason</FieldLabel>
            <ChipRow wraps>
              {REASONS.map((kind) => (
                <Chip
                  key={kind}
                  role="radio"
                  label={CLAIM_KIND_LABELS[kind]}
                  isSelected={kind === field.value}
                  onPress={() => field.onChange(kind)}
                />
              ))}
            </ChipRow>
            <FieldMessage error={fieldState.error?.message} />
          </View>
        )}
      />
      <FormField
        control={control}
        name="description"
        label="What’s wrong?"
        placeholder="Say what you saw and where, so a moderator can find it."
        multiline
        characterLimit={MAX_STATEMENT_LENGTH}
      />
      <Text variant="caption" color="textTertiary">
        {PRIVACY_NOTES[subject.type]}
      </Text>
    </ReportFormScreen>
  );
}
