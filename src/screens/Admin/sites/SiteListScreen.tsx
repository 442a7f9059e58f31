import type { ReactElement } from 'react';

import { ResourceListScreen } from '@/components/organisms/admin/ResourceListScreen';
import { formatTimeZone } from '@/data/labels/admin';
import { joinDetails } from '@/utils/text';

export function SiteListScreen(): ReactElement {
  return (
    <ResourceListScreen
      describeRecord={(site) => ({
        subtitle: joinDetails(site.state, formatTimeZone(site.timeZone)),
        title: site.name,
      })}
      resource="sites"
    />
  );
}
