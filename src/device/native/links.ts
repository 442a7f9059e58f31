import { Linking } from 'react-native';

import type { Links } from '../system';

export const links: Links = {
  async dialNumber(phoneNumber) {
    const url = `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
    if (!(await Linking.canOpenURL(url))) {
      return false;
    }
    // iOS rejects when the user cancels its call confirmation.
    await Linking.openURL(url).catch(() => undefined);
    return true;
  },

  onUrl(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },

  openAppSettings: () => Linking.openSettings(),

  async openBrowser(url) {
    await Linking.openURL(url);
  },
};
