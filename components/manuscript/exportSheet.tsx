import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import { ActivityIndicator } from 'react-native';

import { FieldMessage } from '@/components/ui/fieldMessage';
import { ListRow } from '@/components/ui/listRow';
import { Sheet } from '@/components/ui/sheet';
import { SyncProgress } from '@/components/write/syncProgress';
import { useExportWork } from '@/hooks/manuscript/useExportWork';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { createCloseHandler } from '@/lib/authoring/createCloseHandler';
import { colors } from '@/lib/theme/colors';

const FORMAT_ROWS = [
  { format: 'epub', icon: BookOpen, title: 'EPUB', subtitle: 'An e-book with cover and contents' },
  {
    format: 'markdown',
    icon: FileText,
    title: 'Markdown',
    subtitle: 'Plain text to edit or import again',
  },
] as const;

type ExportSheetProps = { workId: string; title: string; isOpen: boolean; onClose: () => void };

export function ExportSheet({ workId, title, isOpen, onClose }: ExportSheetProps) {
  const exportWork = useExportWork(workId, title);
  const pendingFormat = exportWork.isPending ? exportWork.variables : null;

  const handleClose = createCloseHandler(exportWork, onClose);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      isDismissible={!exportWork.isPending}
      title="Export"
      description="The file has every chapter as it reads now, drafts included."
    >
      {FORMAT_ROWS.map(({ format, ...rowProps }) => (
        <ListRow
          key={format}
          {...rowProps}
          className="px-0"
          disabled={exportWork.isPending}
          trailing={
            pendingFormat === format ? (
              <ActivityIndicator aria-label="Preparing the file" color={colors.textPrimary} />
            ) : undefined
          }
          onPress={() => exportWork.mutate(format, { onSuccess: onClose })}
        />
      ))}
      {exportWork.isPending && <SyncProgress workId={workId} />}
      <FieldMessage error={exportWork.error && getErrorMessage(exportWork.error)} />
    </Sheet>
  );
}
