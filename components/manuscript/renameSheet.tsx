import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { MAX_CHAPTER_TITLE_LENGTH } from '@/lib/text/limits';
import { countCodePoints } from '@/lib/text/unicode';

type RenameFormProps = { initialTitle: string; onSave: (title: string) => void };

function RenameForm({ initialTitle, onSave }: RenameFormProps) {
  const [title, setTitle] = useState(initialTitle);
  const isTooLong = countCodePoints(title) > MAX_CHAPTER_TITLE_LENGTH;

  function saveTitle() {
    if (!isTooLong) onSave(title.trim());
  }

  return (
    <View className="gap-4">
      <Field
        label="Chapter title"
        value={title}
        onChangeText={setTitle}
        characterLimit={MAX_CHAPTER_TITLE_LENGTH}
        error={
          isTooLong ? `A title can have up to ${MAX_CHAPTER_TITLE_LENGTH} characters.` : undefined
        }
        returnKeyType="done"
        onSubmitEditing={saveTitle}
      />
      <Button label="Save" disabled={isTooLong} onPress={saveTitle} />
    </View>
  );
}

export function RenameSheet({
  isOpen,
  onClose,
  ...formProps
}: RenameFormProps & { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Rename chapter">
      <RenameForm {...formProps} />
    </Sheet>
  );
}
