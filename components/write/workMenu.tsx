import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileUp from 'lucide-react-native/icons/file-up';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ExportSheet } from '@/components/manuscript/exportSheet';
import { ActionSheet } from '@/components/ui/actionSheet';
import { IconButton } from '@/components/ui/iconButton';
import { DeleteWorkSheet } from '@/components/write/deleteWorkSheet';
import { UnpublishSheet } from '@/components/write/unpublishSheet';
import type { LocalWork } from '@/lib/sync/types';

type SheetName = 'menu' | 'export' | 'unpublish' | 'delete';

export function WorkMenu({ work }: { work: LocalWork }) {
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const isPublished = work.visibility === 'published';
  const hasChapters = work.chapters.length > 0;

  const getSheetProps = (name: SheetName) => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet((current) => (current === name ? null : current)),
  });

  const actions = [
    {
      label: 'Import chapters',
      icon: FileUp,
      onPress: () => router.push(`/write/import?workId=${work.id}`),
    },
    {
      label: 'Schedule chapters',
      description: isPublished ? undefined : 'For published works',
      icon: CalendarClock,
      disabled: !isPublished,
      onPress: () => router.push(`/write/${work.id}/schedule`),
    },
    {
      label: 'Export',
      description: hasChapters ? undefined : 'Add a chapter first',
      icon: Share,
      disabled: !hasChapters,
      onPress: () => setOpenSheet('export'),
    },
    {
      label: 'Analytics',
      description: work.firstPublishedAt ? undefined : 'For published works',
      icon: ChartColumn,
      disabled: !work.firstPublishedAt,
      onPress: () => router.push(`/analytics?workId=${work.id}`),
    },
    ...(isPublished
      ? [{ label: 'Unpublish', icon: EyeOff, onPress: () => setOpenSheet('unpublish') }]
      : []),
    {
      label: 'Delete work',
      icon: Trash,
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton icon={EllipsisVertical} label="More" onPress={() => setOpenSheet('menu')} />
      <ActionSheet {...getSheetProps('menu')} title="Work options" actions={actions} />
      <ExportSheet {...getSheetProps('export')} workId={work.id} title={work.title} />
      <UnpublishSheet {...getSheetProps('unpublish')} work={work} />
      <DeleteWorkSheet {...getSheetProps('delete')} work={work} />
    </>
  );
}
