import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPen from 'lucide-react-native/icons/user-pen';

import { Divider } from '@/components/ui/divider';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/listRow';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { useOwnClaims } from '@/hooks/claims/useOwnClaims';
import { useContentFilters } from '@/hooks/discovery/useContentFilters';
import { useDownloads } from '@/hooks/downloads/useDownloads';
import { hasActiveSubscription } from '@/lib/account/subscription';
import { canAppeal } from '@/lib/claims/appeal';
import { describeContentFilters } from '@/lib/discovery/contentFilters';
import type { DownloadedWork } from '@/lib/downloads/chapterStorage';
import { formatLongDate } from '@/lib/format/dates';
import { formatByteSize, formatCount } from '@/lib/format/numbers';
import { getLanguageName } from '@/lib/labels/languages';
import { useCurrentUser } from '@/providers/sessionProvider';

import { DeleteAccountRow } from './deleteAccountRow';
import { SignOutRow } from './signOutRow';

function describeDownloads(downloads: DownloadedWork[]): string {
  if (downloads.length === 0) return 'None yet';
  const byteCount = downloads.reduce((total, download) => total + download.byteCount, 0);
  return `${formatCount(downloads.length, 'story', 'stories')} · ${formatByteSize(byteCount)}`;
}

export function SettingsScreen() {
  const user = useCurrentUser();
  const { data: contentFilters } = useContentFilters();
  const downloads = useDownloads();
  const appealableCount = useOwnClaims('author').data?.filter(canAppeal).length ?? 0;

  return (
    <Screen header={<Header title="Settings" />}>
      <ScreenScrollView>
        <ListRow
          title="Edit profile"
          icon={UserPen}
          onPress={() => router.navigate('/settings/profile')}
        />
        <ListRow
          title="Reading languages"
          subtitle={user.readingLanguages.map(getLanguageName).join(', ')}
          icon={Languages}
          onPress={() => router.navigate('/settings/languages')}
        />
        <ListRow
          title="Hidden content"
          subtitle={contentFilters && describeContentFilters(contentFilters)}
          icon={EyeOff}
          onPress={() => router.navigate('/settings/hidden-content')}
        />
        <ListRow
          title="Downloads"
          subtitle={describeDownloads(downloads)}
          icon={Download}
          onPress={() => router.navigate('/settings/downloads')}
        />
        <Divider className="my-2" />
        <ListRow
          title="Subscription"
          subtitle={
            hasActiveSubscription(user) ? `Pro until ${formatLongDate(user.proUntil)}` : 'Free'
          }
          icon={ChartColumn}
          onPress={() => router.navigate('/settings/subscription')}
        />
        <ListRow
          title="My Claims"
          subtitle={
            appealableCount > 0
              ? formatCount(appealableCount, 'needs your answer', 'need your answer')
              : undefined
          }
          icon={Scale}
          onPress={() => router.navigate('/claims')}
        />
        {user.role === 'moderator' && (
          <ListRow
            title="Review queue"
            subtitle="Moderators only"
            icon={ShieldCheck}
            onPress={() => router.navigate('/moderation')}
          />
        )}
        <Divider className="my-2" />
        <ListRow title="About" icon={Info} onPress={() => router.navigate('/settings/about')} />
        <SignOutRow />
        <DeleteAccountRow />
      </ScreenScrollView>
    </Screen>
  );
}
