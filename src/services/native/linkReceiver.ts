import { Linking } from 'react-native';
import type { LinkReceiver } from '../types';

export const linkReceiver: LinkReceiver = {
  subscribe(listener) {
    Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url)
    );
    return () => subscription.remove();
  },
};
