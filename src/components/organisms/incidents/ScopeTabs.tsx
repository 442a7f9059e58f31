import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import type { IncidentFilterControl } from '@/hooks/incidents/useIncidentFilter';

import { SCOPE_OPTIONS } from './options';

export function ScopeTabs({
  canListAll,
  changeFilter,
  filter,
}: IncidentFilterControl): ReactElement {
  return (
    <SegmentedControl
      label="Incident lists"
      onChange={(scope) => changeFilter({ scope })}
      options={SCOPE_OPTIONS.filter(
        ({ value }) => canListAll || value !== 'all',
      )}
      role="tab"
      value={filter.scope}
    />
  );
}
