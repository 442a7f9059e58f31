import Share from 'react-native-share';

import type { Sharing } from '../files';

export const sharing: Sharing = {
  async shareFile({ mimeType, title, uri }) {
    await Share.open({ failOnCancel: false, title, type: mimeType, url: uri });
  },
};
