import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import Star from 'lucide-react-native/icons/star';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { RateSheet } from '@/components/rating/rateSheet';
import { ActionSheet } from '@/components/ui/actionSheet';
import type { WorkDownload } from '@/hooks/downloads/useWorkDownload';
import { useSaveWork } from '@/hooks/library/useSaveWork';
import type { WorkDetail } from '@/lib/api/schema.gen';

import { DownloadAction } from './downloadAction';
import { getReportActions } from './reportActions';
import { WorkActionButton } from './workActionButton';

export const WorkActions = memo(function WorkActions({
  work,
  download,
}: {
  work: WorkDetail;
  download: WorkDownload;
}) {
  const { isSaved, toggleSaved } = useSaveWork(work);
  const [openSheet, setOpenSheet] = useState<'rate' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { stars, isAuthor } = work.viewer;

  return (
    <View className="-mx-4 mt-1 flex-row">
      <WorkActionButton
        icon={Bookmark}
        label={isSaved ? 'In Library' : 'Save'}
        accessibilityLabel={isSaved ? 'In Library, remove' : 'Save to Library'}
        isActive={isSaved}
        onPress={toggleSaved}
      />
      <WorkActionButton
        icon={Star}
        label={stars === null ? 'Rate' : `Rated ${stars}`}
        isActive={stars !== null}
        onPress={() => setOpenSheet('rate')}
      />
      <DownloadAction workTitle={work.title} download={download} />
      {isAuthor ? (
        <WorkActionButton
          icon={PenLine}
          label="Edit"
          onPress={() => router.push(`/write/${work.id}`)}
        />
      ) : (
        <WorkActionButton icon={Flag} label="Report" onPress={() => setOpenSheet('report')} />
      )}
      <RateSheet work={work} isOpen={openSheet === 'rate'} onClose={closeSheet} />
      <ActionSheet
        title="Report this story"
        actions={getReportActions(work.id)}
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
      />
    </View>
  );
});
