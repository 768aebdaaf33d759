import { useState } from 'react';

import { ScreenList, type ScreenListProps } from '@/components/ui/screenList';
import { useDownloads } from '@/hooks/downloads/useDownloads';
import { useRemoveEntry } from '@/hooks/library/useRemoveEntry';
import type { LibraryEntry } from '@/lib/api/schema.gen';
import { findContinueEntry } from '@/lib/library/entries';

import { ContinueCard } from './continueCard';
import { LibraryEntrySheet } from './libraryEntrySheet';
import { LibraryRow } from './libraryRow';
import { UnavailableRow } from './unavailableRow';

type LibraryListProps = Pick<
  ScreenListProps<LibraryEntry>,
  'onRefresh' | 'onLoadMore' | 'isLoadingMore' | 'ListFooterComponent'
> & { entries: LibraryEntry[]; hasContinueCard: boolean };

export function LibraryList({ entries, hasContinueCard, ...listProps }: LibraryListProps) {
  const downloadedIds = new Set(useDownloads().map(({ workId }) => workId));
  const removeEntry = useRemoveEntry();
  const [menuEntry, setMenuEntry] = useState<LibraryEntry | null>(null);
  const continueEntry = hasContinueCard ? findContinueEntry(entries) : undefined;

  function renderEntry({ item: entry }: { item: LibraryEntry }) {
    if (!entry.work) return <UnavailableRow entry={entry} onRemove={() => removeEntry(entry)} />;
    return (
      <LibraryRow
        entry={entry}
        work={entry.work}
        isDownloaded={downloadedIds.has(entry.workId)}
        onLongPress={() => setMenuEntry(entry)}
      />
    );
  }

  return (
    <>
      <ScreenList
        {...listProps}
        data={entries.filter((entry) => entry !== continueEntry)}
        keyExtractor={(entry) => entry.workId}
        getItemType={(entry) => entry.availability}
        renderItem={renderEntry}
        ListHeaderComponent={
          continueEntry?.work && (
            <ContinueCard
              entry={continueEntry}
              work={continueEntry.work}
              onLongPress={() => setMenuEntry(continueEntry)}
            />
          )
        }
      />
      <LibraryEntrySheet
        entry={menuEntry}
        onRemove={removeEntry}
        onClose={() => setMenuEntry(null)}
      />
    </>
  );
}
