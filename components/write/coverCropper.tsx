import { Image } from 'expo-image';
import { useMemo, type Dispatch, type SetStateAction } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampCrop, COVER_HEIGHT_RATIO, getCropRect, type Crop } from '@/lib/cover/coverCrop';
import type { PickedImage } from '@/lib/cover/coverImage';

const FRAME_WIDTH = 180;
const FRAME_HEIGHT = FRAME_WIDTH * COVER_HEIGHT_RATIO;
const ACCESSIBLE_STEP = 30;

type CoverCropperProps = {
  image: PickedImage;
  crop: Crop;
  onChange: Dispatch<SetStateAction<Crop>>;
};

/** Moves the image by a distance in screen points. */
function panCrop(image: PickedImage, crop: Crop, deltaX: number, deltaY: number) {
  const pixelsPerPoint = getCropRect(image, crop).width / FRAME_WIDTH;
  return clampCrop(image, {
    zoom: crop.zoom,
    centerX: crop.centerX - deltaX * pixelsPerPoint,
    centerY: crop.centerY - deltaY * pixelsPerPoint,
  });
}

/** A 2:3 frame under which the author drags and pinches the image. */
export function CoverCropper({ image, crop, onChange }: CoverCropperProps) {
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((current) => panCrop(image, current, changeX, changeY)),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        onChange((current) => clampCrop(image, { ...current, zoom: current.zoom * scaleChange })),
      );
    return Gesture.Simultaneous(pan, pinch);
  }, [image, onChange]);

  const rect = getCropRect(image, crop);
  const scale = FRAME_WIDTH / rect.width;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Cover preview"
        accessibilityActions={[
          { name: 'backward', label: 'Show more of the top or left' },
          { name: 'forward', label: 'Show more of the bottom or right' },
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'backward' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP;
          onChange(panCrop(image, crop, step, step));
        }}
        className="self-center overflow-hidden rounded-cover bg-sunken"
        style={{ width: FRAME_WIDTH, height: FRAME_HEIGHT }}
      >
        <Image
          source={image.uri}
          accessibilityLabel=""
          pointerEvents="none"
          style={{
            position: 'absolute',
            left: -rect.originX * scale,
            top: -rect.originY * scale,
            width: image.width * scale,
            height: image.height * scale,
          }}
        />
      </View>
    </GestureDetector>
  );
}
