import { Linking, Share } from 'react-native';
import type { Sharing } from '../types/dependencies';

export const deviceSharing: Sharing = {
  // Android does not report a dismissal.
  shareText: async message => (await Share.share({ message })).action === Share.sharedAction,
  subscribeToLinks(onLink) {
    Linking.getInitialURL().then(url => url && onLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
};
