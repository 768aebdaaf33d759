import { ConfirmSheet } from '@/components/ui/confirmSheet';

type RemoveDownloadSheetProps = {
  workTitle: string;
  isOpen: boolean;
  onRemove: () => void;
  onClose: () => void;
};

export function RemoveDownloadSheet({ workTitle, onRemove, ...props }: RemoveDownloadSheetProps) {
  return (
    <ConfirmSheet
      {...props}
      title="Remove this download?"
      message={`You’ll need a connection to read “${workTitle}” again. Your place in it is kept.`}
      confirmLabel="Remove download"
      isDestructive
      onConfirm={() => {
        props.onClose();
        onRemove();
      }}
    />
  );
}
