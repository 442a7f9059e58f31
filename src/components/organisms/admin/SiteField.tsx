import type { ReactElement } from 'react';

import { SelectField } from '@/components/organisms/SelectField';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectSites } from '@/store/selectors';

import type { ValueProps } from './bindField';

const NO_SITE = { label: 'No site', value: '' };

export function SiteField({
  isOptional,
  ...valueProps
}: ValueProps<string> & { isOptional?: boolean }): ReactElement {
  const options = useAppSelector(selectSites).map(({ id, name }) => ({
    label: name,
    value: id,
  }));
  return (
    <SelectField
      emptyHint="Add a site first."
      isOptional={isOptional}
      label="Site"
      options={isOptional ? [NO_SITE, ...options] : options}
      {...valueProps}
    />
  );
}
