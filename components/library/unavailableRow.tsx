import BookDashed from 'lucide-react-native/icons/book-dashed';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { CoverFrame } from '@/components/cover/coverFrame';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { REFUSALS } from '@/components/ui/queryStates';
import { Text } from '@/components/ui/text';
import type { LibraryEntry } from '@/lib/api/schema.gen';

import { LIBRARY_COVER_WIDTH } from './libraryRow';

type UnavailableRowProps = { entry: LibraryEntry; onRemove: () => void };

/** A saved work that the viewer can no longer read. The server sends no title or cover for it. */
export function UnavailableRow({ entry, onRemove }: UnavailableRowProps) {
  const isAgeRestricted = entry.availability === 'age_restricted';
  return (
    <View className="flex-row items-center gap-4 py-2.5 pl-5 pr-3">
      <CoverFrame width={LIBRARY_COVER_WIDTH}>
        <Icon icon={isAgeRestricted ? Lock : BookDashed} color="textTertiary" />
      </CoverFrame>
      <View className="flex-1 flex-row flex-wrap items-center justify-between">
        <Text color="textSecondary" className="max-w-full">
          {REFUSALS[isAgeRestricted ? 'age_restricted' : 'not_found'].title}
        </Text>
        {entry.isSaved && (
          <Button label="Remove" variant="link" size="small" className="-ml-2" onPress={onRemove} />
        )}
      </View>
    </View>
  );
}
