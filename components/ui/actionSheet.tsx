import type { LucideIcon } from 'lucide-react-native';

import { ListRow } from './listRow';
import { Sheet } from './sheet';

export type SheetAction = {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
};

type ActionSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  actions: SheetAction[];
};

/** A menu. It calls `onClose` first, so an action may open another sheet. */
export function ActionSheet({ actions, ...props }: ActionSheetProps) {
  return (
    <Sheet {...props}>
      {actions.map(({ label, description, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          title={label}
          subtitle={description}
          hasChevron={false}
          className="min-h-[52px] px-0"
          onPress={() => {
            props.onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
