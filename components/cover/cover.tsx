import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCoverDesign } from '@/hooks/cover/useCoverDesign';
import { useCoverSource } from '@/hooks/cover/useCoverSource';
import { getWorkTitle } from '@/lib/labels/work';
import { TRANSITION_MS } from '@/lib/theme/metrics';

import { CoverFrame } from './coverFrame';
import { DefaultCover } from './defaultCover';

// A wider cover would look soft in the server's `list` size.
const MAX_LIST_SIZE_WIDTH = 120;

export type CoverWork = { id: string; title: string; coverKey?: string | null };

type CoverProps = {
  work: CoverWork;
  authorName?: string;
  width: number;
  /** An image on the device to show instead, while it uploads. */
  localUri?: string | null;
};

/** A work's uploaded cover, or its default cover when it has none or the image fails to load. */
export function Cover({ work, authorName, width, localUri }: CoverProps) {
  const design = useCoverDesign(work.id);
  const uploaded = useCoverSource(work.coverKey, width > MAX_LIST_SIZE_WIDTH ? 'detail' : 'list');
  const [failedUri, setFailedUri] = useState<string>();
  const source = localUri ? { uri: localUri } : uploaded;

  if (source && source.uri !== failedUri) {
    return (
      <CoverFrame width={width}>
        <Image
          source={source}
          recyclingKey={work.id}
          cachePolicy="memory-disk"
          transition={TRANSITION_MS}
          accessibilityLabel=""
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      </CoverFrame>
    );
  }

  if (!design) return <CoverFrame width={width} />;
  return (
    <DefaultCover
      design={design}
      title={getWorkTitle(work.title)}
      authorName={authorName}
      width={width}
    />
  );
}
