import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chipRow';
import { FieldLabel } from '@/components/ui/fieldLabel';
import { SegmentedControl } from '@/components/ui/segmentedControl';
import { Sheet } from '@/components/ui/sheet';
import type { WorkListFilters } from '@/hooks/discovery/useWorkList';
import { getLanguageName } from '@/lib/labels/languages';
import { COMPLETION_OPTIONS } from '@/lib/labels/work';
import { useCurrentUser } from '@/providers/sessionProvider';

const ANY_STATUS = 'any' as const;
const STATUS_OPTIONS = [{ value: ANY_STATUS, label: 'Any' }, ...COMPLETION_OPTIONS];

type FilterSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  filters: WorkListFilters;
  onChange: (filters: WorkListFilters) => void;
};

/** Each choice applies at once, so the list behind the sheet previews it. */
export function FilterSheet({ isOpen, onClose, filters, onChange }: FilterSheetProps) {
  const { readingLanguages } = useCurrentUser();

  function openLanguageSettings() {
    onClose();
    router.push('/settings/languages');
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Filter stories"
      footer={
        <>
          <Button label="Show stories" onPress={onClose} />
          <Button label="Clear filters" variant="quiet" size="small" onPress={() => onChange({})} />
        </>
      }
    >
      <View className="gap-2 pb-2 pt-2">
        <FieldLabel>Status</FieldLabel>
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={filters.completion ?? ANY_STATUS}
          onChange={(status) =>
            onChange({ ...filters, completion: status === ANY_STATUS ? undefined : status })
          }
          className="mb-3"
        />
        <FieldLabel>Language</FieldLabel>
        <ChipRow wraps>
          {[undefined, ...readingLanguages].map((lang) => (
            <Chip
              key={lang ?? 'all'}
              role="radio"
              label={lang ? getLanguageName(lang) : 'All my languages'}
              isSelected={lang === filters.lang}
              onPress={() => onChange({ ...filters, lang })}
            />
          ))}
          <Chip label="Add a language" icon={Plus} color="accent" onPress={openLanguageSettings} />
        </ChipRow>
      </View>
    </Sheet>
  );
}
