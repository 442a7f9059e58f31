import type { ReactElement } from 'react';

import { ChipRow } from '@/components/molecules/ChipRow';
import { TextField } from '@/components/molecules/TextField';
import { MAX_STATE_LENGTH } from '@/hooks/admin/forms/fields';
import { useAppSelector } from '@/hooks/app/useStore';
import type { ValueProps } from '@/hooks/forms/useField';
import { selectSites } from '@/store/selectors';

/** Offers the sites' states, because a contact is matched to a site by this text. */
export function StateField({
  error,
  onChange,
  value,
}: ValueProps<string>): ReactElement {
  const states = [
    ...new Set(useAppSelector(selectSites).map(({ state }) => state)),
  ].sort();
  return (
    <>
      <TextField
        autoCapitalize="words"
        error={error}
        label="State"
        maxLength={MAX_STATE_LENGTH}
        onChangeText={onChange}
        value={value}
      />
      {states.length > 0 && !states.includes(value) && (
        <ChipRow
          label="Your sites' states"
          onChange={onChange}
          options={states.map((state) => ({ label: state, value: state }))}
          value={value}
        />
      )}
    </>
  );
}
