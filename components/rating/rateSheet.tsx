import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRateWork, type RatingRestriction } from '@/hooks/rating/useRateWork';
import type { WorkDetail } from '@/lib/api/schema.gen';
import { formatStars } from '@/lib/rating/stars';

import { StarInput } from './starInput';

const RESTRICTION_MESSAGES: Record<RatingRestriction, string> = {
  own_work: 'You can’t rate your own story.',
  not_opened: 'Read a chapter first, then tell others what you thought.',
};

type RateSheetProps = { work: WorkDetail; isOpen: boolean; onClose: () => void };

export function RateSheet({ work, isOpen, onClose }: RateSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Rate this story" isTitleCentered>
      <RatingForm work={work} onClose={onClose} />
    </Sheet>
  );
}

// Mounts with each opening, so a choice that was not saved is forgotten.
function RatingForm({ work, onClose }: Omit<RateSheetProps, 'isOpen'>) {
  const { restriction, setRating } = useRateWork(work);
  const [stars, setStars] = useState(work.viewer.stars);

  async function submitRating(nextStars: number | null) {
    if (await setRating(nextStars)) onClose();
  }

  return (
    <View className="gap-2">
      {restriction ? (
        <>
          <Text color="textSecondary" className="pb-3 text-center">
            {RESTRICTION_MESSAGES[restriction]}
          </Text>
          <Button label="Got it" variant="secondary" onPress={onClose} />
        </>
      ) : (
        <>
          <StarInput stars={stars} onChange={setStars} />
          <Text color="textSecondary" className="pb-2 text-center">
            {stars === null ? 'Tap or drag across the stars' : formatStars(stars)}
          </Text>
          <Button
            label="Save rating"
            disabled={stars === null}
            onPress={() => void submitRating(stars)}
          />
        </>
      )}
      {work.viewer.stars !== null && (
        <Button
          label="Remove rating"
          variant="quiet"
          size="small"
          onPress={() => void submitRating(null)}
        />
      )}
    </View>
  );
}
