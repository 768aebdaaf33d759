import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { CoverField } from '@/components/write/coverField';
import { autoHeightStyle } from '@/components/write/titleInputProps';
import { WorkChoices } from '@/components/write/workChoices';
import { WorkNotice } from '@/components/write/workNotice';
import { WorkTitleField } from '@/components/write/workTitleField';
import type { WorkForm } from '@/hooks/authoring/useWorkForm';
import { MAX_WORK_SUMMARY_LENGTH } from '@/lib/authoring/workValidation';
import type { LocalWork } from '@/lib/sync/types';

// The text fields come first and stay short, so the keyboard of a small phone covers neither.
const summaryStyle = [autoHeightStyle, { minHeight: 66, maxHeight: 130 }];

export function WorkDetailsForm({ work, form }: { work: LocalWork; form: WorkForm }) {
  return (
    <View className="gap-3.5 px-5 pb-2">
      <View className="flex-row gap-4">
        <CoverField work={work} onRemove={() => form.saveChoice({ coverKey: '' })} />
        <View className="flex-1 gap-2.5">
          <WorkTitleField
            isLabelHidden
            value={form.values.title}
            error={form.errors.title}
            onChange={(text) => form.setText('title', text)}
            onBlur={form.saveTexts}
          />
          <Field
            label="Summary"
            placeholder="What is it about?"
            isLabelHidden
            multiline
            style={summaryStyle}
            characterLimit={MAX_WORK_SUMMARY_LENGTH}
            value={form.values.summary}
            error={form.errors.summary}
            onChangeText={(text) => form.setText('summary', text)}
            onBlur={form.saveTexts}
          />
        </View>
      </View>
      <WorkNotice work={work} />
      <WorkChoices form={form} />
    </View>
  );
}
