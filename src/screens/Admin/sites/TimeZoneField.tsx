import { useState, type ReactElement } from 'react';

import { SelectField } from '@/components/organisms/SelectField';
import { formatTimeZone } from '@/data/labels/admin';
import { adminApi } from '@/data/services/admin';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import type { ValueProps } from '@/hooks/forms/useField';

/** The names come from the server, because Hermes cannot list time zones. */
export function TimeZoneField(props: ValueProps<string>): ReactElement {
  const [search, setSearch] = useState('');
  const { data, state } = useCachedQuery(adminApi.useGetTimeZonesQuery());
  const options = (data?.names ?? [])
    .map((name) => ({ label: formatTimeZone(name), value: name }))
    .filter(({ label }) => label.toLowerCase().includes(search.toLowerCase()));
  return (
    <SelectField
      hint="Patrol times follow the site's clock."
      label="Time zone"
      options={options}
      remoteSearch={{
        errorMessage: data ? undefined : state.errorMessage,
        isLoading: Boolean(state.isLoading),
        onRetry: state.onRefresh,
        onSearch: setSearch,
      }}
      valueText={formatTimeZone(props.value)}
      {...props}
    />
  );
}
