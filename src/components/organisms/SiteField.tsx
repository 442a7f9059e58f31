import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/app/useStore';
import type { ValueProps } from '@/hooks/forms/useField';
import { selectSites } from '@/store/selectors';

import { SelectField } from './SelectField';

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
      emptyHint="An admin needs to add a site first."
      isOptional={isOptional}
      label="Site"
      options={isOptional ? [NO_SITE, ...options] : options}
      placeholder="Choose a site"
      {...valueProps}
    />
  );
}
