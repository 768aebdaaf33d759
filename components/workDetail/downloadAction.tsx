import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/confirmSheet';
import type { useWorkDownload } from '@/hooks/downloads/useWorkDownload';
import { formatPercent } from '@/lib/format/numbers';

import { WorkActionButton } from './workActionButton';

export type WorkDownload = ReturnType<typeof useWorkDownload>;

export function DownloadAction({ download }: { download: WorkDownload }) {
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
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
        title="Remove this download?"
        message="You’ll need a connection to read it again. Your place in the story is kept."
        confirmLabel="Remove download"
        onConfirm={() => {
          setIsConfirmingRemoval(false);
          download.removeDownload();
        }}
      />
    </>
  );
}
