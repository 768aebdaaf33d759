import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { RemoveDownloadSheet } from '@/components/downloads/removeDownloadSheet';
import type { WorkDownload } from '@/hooks/downloads/useWorkDownload';
import { formatPercent } from '@/lib/format/numbers';

import { WorkActionButton } from './workActionButton';

type DownloadActionProps = { workTitle: string; download: WorkDownload };

export function DownloadAction({ workTitle, download }: DownloadActionProps) {
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  if (download.status === 'downloading') {
    const percent = formatPercent((100 * download.downloadedCount) / download.totalCount);
    return (
      <WorkActionButton
        icon={CircleStop}
        label={percent}
        accessibilityLabel={`Cancel download, ${percent} done`}
        isActive
        isIconFilled={false}
        onPress={download.cancelDownload}
      />
    );
  }

  const isComplete = download.status === 'complete';
  return (
    <>
      <WorkActionButton
        icon={isComplete ? CircleCheck : Download}
        label={isComplete ? 'Downloaded' : 'Download'}
        isActive={isComplete}
        isIconFilled={false}
        onPress={isComplete ? () => setIsConfirmingRemoval(true) : download.downloadWork}
      />
      <RemoveDownloadSheet
        workTitle={workTitle}
        isOpen={isConfirmingRemoval}
        onRemove={download.removeDownload}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </>
  );
}
