import Ban from 'lucide-react-native/icons/ban';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAuthorBlock } from '@/hooks/discovery/useAuthorBlock';
import type { Author } from '@/lib/api/schema.gen';

/** Renders nothing unless the viewer has blocked `author`. */
export function BlockedNotice({ author }: { author: Author }) {
  const { isBlocked, isPending, unblock } = useAuthorBlock(author);
  if (!isBlocked) return null;
  return (
    <Card className="mt-1 flex-row items-center gap-3 py-2 pr-2">
      <Icon icon={Ban} size={20} color="danger" />
      <Text variant="caption" color="textSecondary" className="flex-1">
        Blocked, and hidden from Discover and Search.
      </Text>
      <Button label="Unblock" variant="link" size="small" isLoading={isPending} onPress={unblock} />
    </Card>
  );
}
