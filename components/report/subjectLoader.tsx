import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SubjectRowSkeleton } from '@/components/claims/subjectRow';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { getRefusalCode } from '@/lib/api/refusal';

type SubjectLoaderProps<Data> = {
  title: string;
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

function ReportFormSkeleton() {
  return (
    <View className="gap-4 px-5 pt-1">
      <SubjectRowSkeleton />
      <Skeleton className="h-36 rounded-field" />
      <Skeleton className="h-[72px] rounded-field" />
    </View>
  );
}

/** Keeps the first result, so that the form and its text stay if the subject becomes unavailable. */
export function SubjectLoader<Data>({ title, query, children }: SubjectLoaderProps<Data>) {
  const [data, setData] = useState<Data>();
  if (data) return children(data);
  if (query.data && !getRefusalCode(query.error)) setData(query.data);

  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} skeleton={<ReportFormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
