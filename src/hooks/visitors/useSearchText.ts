import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/app/useDebouncedValue';

export interface SearchText {
  /** The debounced query parameter, or undefined while the field is blank. */
  search: string | undefined;
  setText: (text: string) => void;
  text: string;
}

const MAX_SEARCH_LENGTH = 100;

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim().slice(0, MAX_SEARCH_LENGTH));
  return { search: (text && search) || undefined, setText, text };
}
