import type { ReactElement } from 'react';

import { getPagedListProps } from '@/components/ui/pagedListProps';
import { ScreenList } from '@/components/ui/screenList';
import { WorkRow } from '@/components/work/workRow';
import type { useAuthorProfile } from '@/hooks/discovery/useAuthorProfile';

type ProfileWorkListProps = {
  profile: ReturnType<typeof useAuthorProfile>;
  header: ReactElement;
  emptyState: ReactElement;
};

export function ProfileWorkList({ profile, header, emptyState }: ProfileWorkListProps) {
  return (
    <ScreenList
      data={profile.query.data?.works ?? []}
      keyExtractor={(work) => work.id}
      renderItem={({ item }) => <WorkRow work={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onRefresh={profile.refreshProfile}
      {...getPagedListProps(profile.query)}
    />
  );
}
