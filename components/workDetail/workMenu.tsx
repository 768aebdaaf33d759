import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share2 from 'lucide-react-native/icons/share-2';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/actionSheet';
import { IconButton } from '@/components/ui/iconButton';
import { useAuthorBlock } from '@/hooks/discovery/useAuthorBlock';
import { useShareLink } from '@/hooks/ui/useShareLink';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { openAuthor } from '@/lib/navigation';

import { getReportActions } from './reportActions';

/** The header's Share button and overflow menu. */
export function WorkMenu({ work }: { work: WorkDetail }) {
  const [isOpen, setIsOpen] = useState(false);
  const shareLink = useShareLink();
  const { isBlocked, isPending, block, unblock } = useAuthorBlock(work.author);

  function shareWork() {
    shareLink(`“${work.title}” by ${work.author.displayName} on Talewick`, `/work/${work.id}`);
  }

  const authorAction: SheetAction = {
    label: 'View author',
    description: work.author.displayName,
    icon: User,
    onPress: () => openAuthor(work.author.handle),
  };
  const blockAction: SheetAction = {
    label: isBlocked ? 'Unblock author' : 'Block author',
    description: `${isBlocked ? 'Show' : 'Hide'} their stories in Discover and Search`,
    icon: Ban,
    disabled: isPending,
    onPress: isBlocked ? unblock : block,
  };
  const readerActions = work.viewer.isAuthor ? [] : [...getReportActions(work.id), blockAction];

  return (
    <>
      <IconButton icon={Share2} label="Share" onPress={shareWork} />
      <IconButton icon={EllipsisVertical} label="More options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={work.title}
        actions={[authorAction, ...readerActions]}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
