import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { CoverField } from '@/components/write/coverField';
import { WorkChoices } from '@/components/write/workChoices';
import type { WorkForm } from '@/hooks/authoring/useWorkForm';
import { MAX_WORK_SUMMARY_LENGTH } from '@/lib/authoring/workValidation';
import type { LocalWork } from '@/lib/sync/types';

export function WorkDetailsForm({ work, form }: { work: LocalWork; form: WorkForm }) {
  return (
    <View className="gap-3.5">
      <View className="flex-row gap-4">
        <CoverField work={work} onRemove={() => form.saveChoice({ coverKey: '' })} />
        <View className="flex-1 gap-2.5">
          <Field
            label="Title"
            placeholder="Title"
            isLabelHidden
            isSerif
            autoCapitalize="words"
            returnKeyType="done"
            value={form.values.title}
            error={form.errors.title}
            onChangeText={(text) => form.setText('title', text)}
            onBlur={form.saveTexts}
          />
          <Field
            label="Summary"
            placeholder="What is it about?"
            isLabelHidden
            multiline
            characterLimit={MAX_WORK_SUMMARY_LENGTH}
            value={form.values.summary}
            error={form.errors.summary}
            onChangeText={(text) => form.setText('summary', text)}
            onBlur={form.saveTexts}
          />
        </View>
      </View>
      <WorkChoices form={form} />
    </View>
  );
}
