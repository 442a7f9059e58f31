import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { MediaGallery } from '@/components/organisms/media/MediaGallery';
import { getIncidentLabel, getIncidentTitle } from '@/data/labels/incidents';
import type { IncidentDetail } from '@/data/services/incidents';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useMedia } from '@/hooks/media/useMedia';

import { MediaSources } from './MediaSources';

export function EvidenceSection({
  incident,
}: {
  incident: IncidentDetail;
}): ReactElement | null {
  const { uploads } = useRuntime();
  const { allowedActions, category, id, media } = incident;
  const items = useMedia(id, media);
  const canAdd = allowedActions.includes('add_media');
  if (items.length === 0 && !canAdd) {
    return null;
  }
  return (
    <>
      <SectionLabel count={items.length || undefined} label="Evidence" />
      <MediaGallery items={items} title={getIncidentTitle(category)} />
      {canAdd && (
        <MediaSources
          itemCount={items.length}
          onAdd={(file) =>
            uploads.enqueue([file], {
              label: getIncidentLabel(category),
              parentId: id,
              parentType: 'incident',
            })
          }
        />
      )}
    </>
  );
}
