import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirmSheet';
import { Text } from '@/components/ui/text';
import { useSkippedWrites } from '@/hooks/sync/useSkippedWrites';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { formatCount } from '@/lib/format/numbers';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

export function SkippedWritesNotice() {
  const { skippedCount, removal } = useSkippedWrites();
  const [isConfirming, setIsConfirming] = useState(false);
  if (skippedCount === 0) return null;

  const changes = formatCount(skippedCount, 'change');
  return (
    <>
      <Card className="mx-5 mb-2 mt-1 px-3.5 pb-0 pt-3">
        <Text
          weight="semibold"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >{`${changes} on this device can’t be synced.`}</Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="mt-1"
        >
          Your chapters’ text is safe, but publishing is paused. Restart Talewick to try again.
        </Text>
        <Button
          label="Discard"
          accessibilityLabel={`Discard ${changes}`}
          variant="link"
          size="small"
          onPress={() => setIsConfirming(true)}
          className="self-start px-0"
        />
      </Card>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Discard ${changes}?`}
        message="This could be a work’s details, a chapter order or a Library change. Check your works’ content ratings before you publish."
        confirmLabel="Discard"
        isDestructive
        isSubmitting={removal.isPending}
        error={removal.error && getErrorMessage(removal.error)}
        onConfirm={() => removal.mutate()}
      />
    </>
  );
}
