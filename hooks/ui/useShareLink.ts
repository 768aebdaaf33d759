import { Share } from 'react-native';

import { showToast } from '@/lib/toast';
import { useApi } from '@/providers/sessionProvider';

/** Returns a function that shares `text` with the app link to the route at `path`. */
export function useShareLink(): (text: string, path: string) => void {
  const api = useApi();

  return (text, path) => {
    // The server answers the same path with a landing page for people without the app.
    const appLinkHost = process.env.EXPO_PUBLIC_APP_LINK_HOST;
    const origin = appLinkHost ? `https://${appLinkHost}` : api.baseUrl;
    // The link is part of the message because Android ignores `url`.
    Share.share({ message: `${text}\n${origin}${path}` }).catch(() =>
      showToast('Sharing isn’t available right now.', { tone: 'error' }),
    );
  };
}
