import type { ReactElement } from 'react';

import { IconCircle } from '@/components/atoms/IconCircle';
import { ResourceListScreen } from '@/components/organisms/admin/ResourceListScreen';
import { SERVICE_APPEARANCES } from '@/components/organisms/contacts/appearance';
import { SERVICE_LABELS } from '@/data/labels/contacts';
import { joinDetails } from '@/utils/text';

export function ContactListScreen(): ReactElement {
  return (
    <ResourceListScreen
      describeRecord={({ label, number, service, state }) => ({
        leading: <IconCircle {...SERVICE_APPEARANCES[service]} />,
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
