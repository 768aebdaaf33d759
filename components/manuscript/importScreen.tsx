import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';

import { Header } from '@/components/ui/header';
import { ListSkeleton } from '@/components/ui/listSkeleton';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/stateView';
import { LocalWorkView } from '@/components/write/localWorkView';
import { NeedsConnectionState } from '@/components/write/needsConnectionState';
import { useManuscriptPreview } from '@/hooks/manuscript/useManuscriptPreview';
import { getImportErrorMessage } from '@/lib/manuscript/importErrors';
import type { LocalWork } from '@/lib/sync/types';
import { useIsOnline } from '@/providers/connectivity';
import { useCurrentUser } from '@/providers/sessionProvider';

import { ImportPreview } from './importPreview';

function ImportFlow({ work }: { work?: LocalWork }) {
  const isOnline = useIsOnline();
  const { readingLanguages } = useCurrentUser();
  const { manuscript, isLoading, error, pickFile, changeEncoding } = useManuscriptPreview(
    work?.language ?? readingLanguages[0],
  );
  const errorMessage = error && getImportErrorMessage(error);

  if (manuscript) {
    return (
      <ImportPreview
        // Another encoding splits the file differently, so the edits start again.
        key={manuscript.encoding}
        manuscript={manuscript}
        workId={work?.id}
        isDecoding={isLoading}
        decodingError={errorMessage}
        onChangeEncoding={changeEncoding}
      />
    );
  }

  const pickAction = { onPress: pickFile, isPrimary: true, isLoading };

  function renderState() {
    if (!isOnline) return <NeedsConnectionState message="Importing a file needs a connection." />;
    if (errorMessage) {
      return (
        <StateView
          icon={FileX}
          title="That file wasn’t imported"
          message={errorMessage}
          action={{ ...pickAction, label: 'Choose a file' }}
        />
      );
    }
    return (
      <StateView
        icon={FileUp}
        title={work ? 'Add chapters from a file' : 'Bring your manuscript'}
        message="Choose a Word (.docx), Markdown or text file of up to 20 MB. You’ll check the chapters before anything is added."
        action={{ ...pickAction, label: isLoading ? 'Reading the file' : 'Choose a file' }}
      />
    );
  }

  return <Screen header={<Header title="Import" />}>{renderState()}</Screen>;
}

/** Imports into a new work, or onto the end of `workId` once that work is on the device. */
export function ImportScreen({ workId }: { workId?: string }) {
  if (!workId) return <ImportFlow />;
  return (
    <LocalWorkView workId={workId} title="Import" skeleton={<ListSkeleton />}>
      {(work) => <ImportFlow work={work} />}
    </LocalWorkView>
  );
}
