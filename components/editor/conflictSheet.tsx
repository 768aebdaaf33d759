import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { FieldMessage } from '@/components/ui/fieldMessage';
import { Sheet } from '@/components/ui/sheet';
import { useDraftState } from '@/hooks/authoring/useDraftSession';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { createCloseHandler } from '@/lib/authoring/createCloseHandler';
import type { ConflictChoice } from '@/lib/sync/conflicts';
import type { DraftSession } from '@/lib/sync/draftSessions';
import type { TextDirection } from '@/lib/text/direction';

import { ConflictComparison } from './conflictComparison';

type ConflictSheetProps = {
  session: DraftSession;
  direction: TextDirection;
  isOpen: boolean;
  onClose: () => void;
};

export function ConflictSheet({ session, direction, isOpen, onClose }: ConflictSheetProps) {
  const conflict = useDraftState(session, (state) => state.conflict);
  const resolution = useMutation({
    meta: { isSilent: true },
    mutationFn: session.resolveConflict,
    onSuccess: onClose,
  });

  const getChoiceProps = (choice: ConflictChoice) => ({
    className: 'flex-1 px-2',
    disabled: resolution.isPending && resolution.variables !== choice,
    isLoading: resolution.isPending && resolution.variables === choice,
    onPress: () => resolution.mutate(choice),
  });

  const handleClose = createCloseHandler(resolution, onClose);

  return (
    <Sheet
      isOpen={isOpen && conflict !== null}
      onClose={handleClose}
      isDismissible={!resolution.isPending}
      title="This chapter changed elsewhere"
      description="Whichever you choose, the other version stays in Version history."
      footer={
        <View className="gap-2">
          {resolution.error && <FieldMessage error={getErrorMessage(resolution.error)} />}
          <View className="flex-row gap-3">
            <Button label="Keep mine" {...getChoiceProps('mine')} />
            <Button label="Use server" variant="secondary" {...getChoiceProps('server')} />
          </View>
        </View>
      }
    >
      {conflict && <ConflictComparison {...conflict} direction={direction} />}
    </Sheet>
  );
}
