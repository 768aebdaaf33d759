import { Text } from '@/components/ui/text';
import { useLocalWork } from '@/hooks/authoring/useLocalWork';
import { formatCount } from '@/lib/format/numbers';

/** Explains the wait of an action that first pushes the drafts of `workId`. */
export function SyncProgress({ workId }: { workId: string }) {
  const chapters = useLocalWork(workId).work?.chapters ?? [];
  const pendingCount = chapters.filter(
    ({ syncStatus, problem }) => syncStatus === 'saved_locally' && !problem,
  ).length;
  if (pendingCount === 0) return null;

  return (
    <Text variant="caption" color="textSecondary" className="text-center">
      {`Syncing your text first: ${formatCount(pendingCount, 'chapter')} left.`}
    </Text>
  );
}
