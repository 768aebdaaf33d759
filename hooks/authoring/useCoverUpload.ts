import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showFailure } from '@/lib/authoring/showFailure';
import type { Crop } from '@/lib/cover/coverCrop';
import { createCoverFile, pickCoverImage, type PickedImage } from '@/lib/cover/coverImage';
import { uploadCover } from '@/lib/cover/uploadCover';
import { useServices } from '@/providers/servicesProvider';
import { useApi } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

/** The work gets the new coverKey only after the upload, so a failure keeps the old cover. */
export function useCoverUpload(workId: string) {
  const api = useApi();
  const { files } = useServices();
  const { works } = useSync();
  const [image, setImage] = useState<PickedImage | null>(null);
  const [isCropping, setIsCropping] = useState(false);
  const [percent, setPercent] = useState(0);

  const upload = useMutation({
    meta: { isSilent: true },
    async mutationFn({ image, crop }: { image: PickedImage; crop: Crop }) {
      setPercent(0);
      const file = await createCoverFile(image, crop, files.openFile);
      const { coverKey } = await uploadCover(api, file, setPercent);
      await works.updateWork(workId, { coverKey });
    },
    onSuccess: () => setIsCropping(false),
  });

  async function chooseCoverImage() {
    try {
      const pickedImage = await pickCoverImage();
      if (!pickedImage) return;
      upload.reset();
      setImage(pickedImage);
      setIsCropping(true);
    } catch (error) {
      showFailure(error);
    }
  }

  return {
    image,
    isCropping,
    percent: upload.isPending ? percent : null,
    error: upload.error,
    chooseCoverImage,
    uploadImage: upload.mutate,
    cancelCrop: () => setIsCropping(false),
  };
}
