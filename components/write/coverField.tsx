import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Cover } from '@/components/cover/cover';
import { ActionSheet } from '@/components/ui/actionSheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CoverCropSheet } from '@/components/write/coverCropSheet';
import { useCoverUpload } from '@/hooks/authoring/useCoverUpload';
import type { LocalWork } from '@/lib/sync/types';
import { useCurrentUser } from '@/providers/sessionProvider';

const COVER_WIDTH = 100;

export function CoverField({ work, onRemove }: { work: LocalWork; onRemove(): void }) {
  const { displayName } = useCurrentUser();
  const upload = useCoverUpload(work.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { image } = upload;
  const label = work.coverKey ? 'Change cover' : 'Add cover';

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => (work.coverKey ? setIsMenuOpen(true) : void upload.chooseCoverImage())}
        className="gap-2 self-start"
        style={{ width: COVER_WIDTH }}
      >
        <Cover work={work} authorName={displayName} width={COVER_WIDTH} />
        <Text variant="caption" weight="semibold" color="accent" className="text-center">
          {label}
        </Text>
      </Touchable>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Cover"
        actions={[
          { label: 'Choose another picture', icon: ImagePlus, onPress: upload.chooseCoverImage },
          { label: 'Remove cover', icon: Trash, isDestructive: true, onPress: onRemove },
        ]}
      />
      {image && (
        <CoverCropSheet
          key={image.uri}
          isOpen={upload.isCropping}
          onClose={upload.cancelCrop}
          image={image}
          uploadPercent={upload.percent}
          error={upload.error}
          onConfirm={(crop) => upload.uploadImage({ image, crop })}
        />
      )}
    </>
  );
}
