import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import type { DecisionAction } from '@/lib/api/schema.gen';
import { DECISION_LABELS } from '@/lib/claims/decisions';

type DecisionButtonsProps = {
  actions: DecisionAction[];
  size: ButtonProps['size'];
  onSelect: (action: DecisionAction) => void;
  children?: ReactNode;
};

export function DecisionButtons({ actions, size, onSelect, children }: DecisionButtonsProps) {
  return (
    <View className="flex-row gap-3">
      {actions.map((action) => (
        <Button
          key={action}
          label={DECISION_LABELS[action].button}
          // Reinstate alone is a correction, and replaces the Take down button that was just pressed.
          variant={
            DECISION_LABELS[action].isPrimary && actions.length > 1 ? 'primary' : 'secondary'
          }
          size={size}
          onPress={() => onSelect(action)}
          className="flex-1"
        />
      ))}
      {children}
    </View>
  );
}
