import { ListRow } from '@/components/ui/listRow';
import { Switch } from '@/components/ui/switch';
import { useUpdateContentFilters } from '@/hooks/discovery/useUpdateContentFilters';
import { ADULT_AGE, calculateAge } from '@/lib/account/age';
import type { ContentFilters, Warning } from '@/lib/api/schema.gen';
import { WARNING_OPTIONS } from '@/lib/labels/work';
import { useCurrentUser } from '@/providers/sessionProvider';

type HideRowProps = { title: string; isHidden: boolean; onChange: (isHidden: boolean) => void };

function HideRow({ title, isHidden, onChange }: HideRowProps) {
  return (
    <ListRow
      title={title}
      className="min-h-[52px] py-1"
      trailing={<Switch label={`Hide ${title}`} value={isHidden} onValueChange={onChange} />}
    />
  );
}

export function FilterSwitches({ savedFilters }: { savedFilters: ContentFilters }) {
  const { birthDate } = useCurrentUser();
  const { filters, updateFilters } = useUpdateContentFilters(savedFilters);

  function setWarningHidden(warning: Warning, isHidden: boolean) {
    const otherWarnings = filters.hiddenWarnings.filter((hidden) => hidden !== warning);
    updateFilters({ hiddenWarnings: isHidden ? [...otherWarnings, warning] : otherWarnings });
  }

  return (
    <>
      {calculateAge(birthDate) >= ADULT_AGE && (
        <HideRow
          title="Mature rating"
          isHidden={filters.hideMature}
          onChange={(hideMature) => updateFilters({ hideMature })}
        />
      )}
      {WARNING_OPTIONS.map(({ value, label }) => (
        <HideRow
          key={value}
          title={label}
          isHidden={filters.hiddenWarnings.includes(value)}
          onChange={(isHidden) => setWarningHidden(value, isHidden)}
        />
      ))}
    </>
  );
}
