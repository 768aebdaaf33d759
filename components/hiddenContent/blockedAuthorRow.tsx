import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/listRow';
import { useAuthorBlock } from '@/hooks/discovery/useAuthorBlock';
import type { Author } from '@/lib/api/schema.gen';

export function BlockedAuthorRow({ author }: { author: Author }) {
  const { isPending, unblock } = useAuthorBlock(author);
  return (
    <ListRow
      title={author.displayName}
      subtitle={`@${author.handle}`}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock ${author.displayName}`}
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={unblock}
        />
      }
    />
  );
}
