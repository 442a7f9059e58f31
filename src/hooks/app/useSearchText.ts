import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

export interface SearchText {
  /** The debounced query parameter, or undefined while the field is blank. */
  search: string | undefined;
  setText: (text: string) => void;
  text: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim());
  return { search: (text && search) || undefined, setText, text };
}
