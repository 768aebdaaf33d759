import { router, useFocusEffect } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { FloatingButton } from '@/components/ui/floatingButton';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/iconButton';
import { ErrorState } from '@/components/ui/queryStates';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { Skeleton } from '@/components/ui/skeleton';
import { StateView } from '@/components/ui/stateView';
import { CoverSkeleton } from '@/components/work/workSkeletons';
import { OWN_WORK_COVER_WIDTH, OwnWorkCard } from '@/components/write/ownWorkCard';
import { SkippedWritesNotice } from '@/components/write/skippedWritesNotice';
import { useCreateWork } from '@/hooks/authoring/useCreateWork';
import { useLocalWorks } from '@/hooks/authoring/useLocalWorks';
import { showFailure } from '@/lib/authoring/showFailure';
import { useCurrentUser } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

const SKELETON_ROW_COUNT = 3;

export function OwnWorksScreen() {
  const { works, status, error, retry } = useLocalWorks();
  const { displayName } = useCurrentUser();
  const createWork = useCreateWork();
  const isEmpty = status === 'ready' && works.length === 0;
  const { requestPull, pullNow } = useSync();
  useFocusEffect(requestPull);

  return (
    <Screen header={<Header title="Write" variant="large" actions={<HeaderActions />} />}>
      <SkippedWritesNotice />
      {status === 'loading' && <OwnWorksSkeleton />}
      {status === 'error' && <ErrorState error={error} onRetry={retry} />}
      {isEmpty && (
        <StateView
          icon={PenLine}
          title="Your first story starts here."
          message="Everything you write is saved on this device, even offline."
          action={{ label: 'New work', onPress: createWork, isPrimary: true }}
        />
      )}
      {status === 'ready' && !isEmpty && (
        <ScreenList
          data={works}
          keyExtractor={(work) => work.id}
          renderItem={({ item }) => <OwnWorkCard work={item} authorName={displayName} />}
          onRefresh={() => pullNow().catch(showFailure)}
          contentContainerStyle={{ paddingTop: 4 }}
          hasFloatingButton
        />
      )}
      {!isEmpty && <FloatingButton label="New work" icon={Plus} onPress={createWork} />}
    </Screen>
  );
}

function HeaderActions() {
  return (
    <>
      <IconButton icon={Trash} label="Trash" onPress={() => router.push('/write/trash')} />
      <IconButton icon={FileUp} label="Import" onPress={() => router.push('/write/import')} />
      <IconButton icon={ChartColumn} label="Analytics" onPress={() => router.push('/analytics')} />
    </>
  );
}

function OwnWorksSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="flex-1 gap-3 px-5 pt-1">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-4 p-3.5">
          <CoverSkeleton width={OWN_WORK_COVER_WIDTH} />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="h-5 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
