import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/actionSheet';
import { IconButton } from '@/components/ui/iconButton';
import { useAuthorBlock } from '@/hooks/discovery/useAuthorBlock';
import type { Author } from '@/lib/api/schema.gen';

export function AuthorMenu({ author }: { author: Author }) {
  const [isOpen, setIsOpen] = useState(false);
  const { isBlocked, isPending, block, unblock } = useAuthorBlock(author);

  const blockAction: SheetAction = isBlocked
    ? { label: 'Unblock author', icon: Eye, onPress: unblock }
    : {
        label: 'Block author',
        description: 'Hides their stories from Discover and Search. They aren’t told.',
        icon: Ban,
        onPress: block,
      };
  const reportAction: SheetAction = {
    label: 'Report author',
    icon: Flag,
    onPress: () => router.push({ pathname: '/report', params: { handle: author.handle } }),
  };

  return (
    <>
      <IconButton icon={EllipsisVertical} label="More options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={author.displayName}
        actions={[{ ...blockAction, disabled: isPending }, reportAction]}
      />
    </>
  );
}
