import BookOpen from 'lucide-react-native/icons/book-open';
import Share2 from 'lucide-react-native/icons/share-2';

import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/iconButton';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/stateView';
import { useAuthorProfile } from '@/hooks/discovery/useAuthorProfile';
import { useShareLink } from '@/hooks/ui/useShareLink';
import { getRefusalCode } from '@/lib/api/refusal';
import { useCurrentUser } from '@/providers/sessionProvider';

import { AuthorMenu } from './authorMenu';
import { BlockedNotice } from './blockedNotice';
import { ProfileHeader, ProfileSkeleton } from './profileHeader';
import { ProfileWorkList } from './profileWorkList';

export function AuthorProfileScreen({ handle }: { handle: string }) {
  const viewer = useCurrentUser();
  const shareLink = useShareLink();
  const profile = useAuthorProfile(handle);
  const shownAuthor = getRefusalCode(profile.query.error) ? undefined : profile.query.data?.author;

  const actions = shownAuthor && (
    <>
      <IconButton
        icon={Share2}
        label="Share profile"
        onPress={() =>
          shareLink(`${shownAuthor.displayName} on Talewick`, `/author/${shownAuthor.handle}`)
        }
      />
      {shownAuthor.id !== viewer.id && <AuthorMenu author={shownAuthor} />}
    </>
  );

  return (
    <Screen
      header={<Header title={shownAuthor?.displayName} showsTitleOnScroll actions={actions} />}
    >
      <QueryView query={profile.query} skeleton={<ProfileSkeleton />}>
        {({ author }) => (
          <ProfileWorkList
            profile={profile}
            header={
              <ProfileHeader author={author}>
                <BlockedNotice author={author} />
              </ProfileHeader>
            }
            emptyState={<StateView icon={BookOpen} title="No stories to read yet." />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
