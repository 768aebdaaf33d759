import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import Settings from 'lucide-react-native/icons/settings';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/iconButton';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/stateView';
import { WorkRowsSkeleton } from '@/components/work/workSkeletons';
import { useAuthorProfile } from '@/hooks/discovery/useAuthorProfile';
import { useCurrentUser } from '@/providers/sessionProvider';

import { ProfileHeader } from './profileHeader';
import { ProfileWorkList } from './profileWorkList';

/** The details come from the session, so they and Settings are there even when the works are not. */
export function OwnProfileScreen() {
  const user = useCurrentUser();
  const profile = useAuthorProfile(user.handle);

  const settingsButton = (
    <IconButton
      icon={Settings}
      label="Settings"
      color="textSecondary"
      onPress={() => router.push('/settings')}
    />
  );
  const header = (
    <ProfileHeader author={user}>
      {user.bio === '' && (
        <Button
          label="Add a bio"
          variant="link"
          size="small"
          className="-my-2 self-center"
          onPress={() => router.push('/settings/profile')}
        />
      )}
    </ProfileHeader>
  );
  const emptyState = (
    <QueryView query={profile.query} skeleton={<WorkRowsSkeleton />}>
      {() => (
        <StateView
          icon={Feather}
          title="Nothing published yet."
          message="Stories you publish appear here."
          action={{ label: 'Start writing', onPress: () => router.navigate('/write') }}
        />
      )}
    </QueryView>
  );

  return (
    <Screen header={<Header variant="large" title="Profile" actions={settingsButton} />}>
      <ProfileWorkList profile={profile} header={header} emptyState={emptyState} />
    </Screen>
  );
}
