import type { ReactElement } from 'react';

import { EmergencyBanner } from './alerts/EmergencyBanner';
import { MusterBanner } from './musters/MusterBanner';

/** The site-wide states that show under the header of every screen. */
export function SiteBanners(): ReactElement {
  return (
    <>
      <EmergencyBanner />
      <MusterBanner />
    </>
  );
}
