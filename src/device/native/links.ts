import { Linking } from 'react-native';

import type { Links } from '../system';

/** The (0) of "+44 (0)20" is dialled only within the country, without the code. */
function toDialString(phoneNumber: string): string {
  return phoneNumber
    .replace(/^(\(?\+\d+\)?[\s.-]*)\(0\)/, '$1')
    .replace(/[^\d+]/g, '');
}

export const links: Links = {
  async dialNumber(phoneNumber) {
    const url = `tel:${toDialString(phoneNumber)}`;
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
