import { Appearance } from 'react-native';

import type { SystemAppearance } from '../system';

export const appearance: SystemAppearance = {
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
