import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { ProgressBar } from '@/components/ui/progressBar';
import { CoverCropper } from '@/components/write/coverCropper';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { getCenteredCrop, type Crop } from '@/lib/cover/coverCrop';
import type { PickedImage } from '@/lib/cover/coverImage';

type CoverCropSheetProps = {
  isOpen: boolean;
  onClose(): void;
  image: PickedImage;
  /** Null unless an upload is running. */
  uploadPercent: number | null;
  error: Error | null;
  onConfirm(crop: Crop): void;
};

export function CoverCropSheet({
  image,
  uploadPercent,
  error,
  onConfirm,
  ...sheet
}: CoverCropSheetProps) {
  const [crop, setCrop] = useState(() => getCenteredCrop(image));

  return (
    <ConfirmSheet
      {...sheet}
      title="Crop your cover"
      message="Drag to move the picture, and pinch to zoom."
      confirmLabel={error ? 'Try again' : 'Use as cover'}
      onConfirm={() => onConfirm(crop)}
      isSubmitting={uploadPercent !== null}
      error={error && `Your cover wasn’t changed. ${getErrorMessage(error)}`}
    >
      <CoverCropper image={image} crop={crop} onChange={setCrop} />
      <View className="h-5 justify-end">
        {uploadPercent !== null && <ProgressBar percent={uploadPercent} label="Uploading cover" />}
      </View>
    </ConfirmSheet>
  );
}
