import { useState, type ReactElement } from 'react';

import { RowGroup } from '@/components/molecules/RowGroup';
import { QrSheetRow } from '@/components/organisms/admin/QrSheetRow';
import { ResourceListScreen } from '@/components/organisms/admin/ResourceListScreen';
import { SiteFilter } from '@/components/organisms/SiteFilter';
import { formatQrValue } from '@/data/labels/admin';
import { joinDetails } from '@/utils/text';

export function CheckpointListScreen(): ReactElement {
  const [siteId, setSiteId] = useState<string>();
  return (
    <ResourceListScreen
      describeRecord={({ label, qrValue, siteName }) => ({
        subtitle: joinDetails(siteName, formatQrValue(qrValue)),
        title: label,
      })}
      filter={{ siteId }}
      resource="checkpoints"
    >
      <SiteFilter onChange={setSiteId} siteId={siteId} />
      <RowGroup>
        <QrSheetRow siteId={siteId} />
      </RowGroup>
    </ResourceListScreen>
  );
}
