import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/text';

type DialogFrameProps = { title: string; onClose: () => void; children: ReactNode };

/** The look of the stand-ins for system dialogs. */
export function DialogFrame({ title, onClose, children }: DialogFrameProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View className="flex-1 items-center justify-center bg-black/60 p-6">
        <View className="max-h-full w-full max-w-sm rounded-sheet bg-surface">
          <ScrollView contentContainerClassName="gap-4 p-5" keyboardShouldPersistTaps="handled">
            <Text variant="heading">{title}</Text>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
