import { router } from 'expo-router';
import Copyright from 'lucide-react-native/icons/copyright';
import Flag from 'lucide-react-native/icons/flag';

import type { SheetAction } from '@/components/ui/actionSheet';

export function getReportActions(workId: string): SheetAction[] {
  return [
    {
      label: 'Report copyright',
      description: 'It copies work that you hold the rights to',
      icon: Copyright,
      onPress: () => router.push(`/report?workId=${workId}&kind=copyright`),
    },
    {
      label: 'Report something else',
      description: 'Abuse, spam or the wrong content rating',
      icon: Flag,
      onPress: () => router.push(`/report?workId=${workId}&kind=other`),
    },
  ];
}
