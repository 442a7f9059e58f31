import type { ReactElement } from 'react';

import { ChipRow } from '@/components/molecules/ChipRow';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectSites } from '@/store/selectors';

interface SiteFilterProps {
  onChange: (siteId: string | undefined) => void;
  /** Undefined selects all sites. */
  siteId: string | undefined;
}

const ALL_SITES = { label: 'All sites', value: '' };

export function SiteFilter({
  onChange,
  siteId = ALL_SITES.value,
}: SiteFilterProps): ReactElement | null {
  const sites = useAppSelector(selectSites);
  return sites.length < 2 ? null : (
    <ChipRow
      label="Site"
      onChange={(value) => onChange(value || undefined)}
      options={[
        ALL_SITES,
        ...sites.map(({ id, name }) => ({ label: name, value: id })),
      ]}
      value={siteId}
    />
  );
}
