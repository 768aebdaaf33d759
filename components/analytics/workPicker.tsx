import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState } from 'react';

import { Cover } from '@/components/cover/cover';
import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/optionSheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocalWorks } from '@/hooks/authoring/useLocalWorks';
import { getWorkTitle } from '@/lib/labels/work';

const ALL_WORKS = { value: 'all', label: 'All my works' };

type WorkPickerProps = {
  /** Undefined stands for all works together. */
  workId: string | undefined;
  onChange: (workId: string | undefined) => void;
};

export function WorkPicker({ workId, onChange }: WorkPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { works } = useLocalWorks();
  const selectedValue = workId ?? ALL_WORKS.value;
  const selectedWork = works.find(({ id }) => id === workId);
  const workOptions = works
    .filter((work) => work.firstPublishedAt !== null || work === selectedWork)
    .map((work) => ({ value: work.id, label: getWorkTitle(work.title) }));
  const options = [ALL_WORKS, ...workOptions];
  // A link can open Analytics before the author's works have reached this device.
  const title = options.find(({ value }) => value === selectedValue)?.label ?? 'One work';

  return (
    <>
      <Touchable
        aria-label={`Work: ${title}`}
        onPress={() => setIsOpen(true)}
        className="min-h-[60px] flex-row items-center gap-3 rounded-field border border-border bg-card px-3.5 py-2"
      >
        {selectedWork ? (
          <Cover work={selectedWork} width={28} />
        ) : (
          <Icon icon={LibraryBig} color="accent" />
        )}
        <Text variant="cardTitle" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Show analytics for"
        options={options}
        value={selectedValue}
        onChange={(value) => onChange(value === ALL_WORKS.value ? undefined : value)}
      />
    </>
  );
}
