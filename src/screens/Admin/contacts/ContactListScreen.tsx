import type { ReactElement } from 'react';

import { ResourceListScreen } from '@/components/organisms/admin/ResourceListScreen';
import { SERVICE_LABELS } from '@/data/labels/contacts';
import { joinDetails } from '@/utils/text';

export function ContactListScreen(): ReactElement {
  return (
    <ResourceListScreen
      describeRecord={({ label, number, service, state }) => ({
        subtitle: joinDetails(
          number,
          SERVICE_LABELS[service],
          state ?? 'National',
        ),
        title: label,
      })}
      resource="contacts"
    />
  );
}
