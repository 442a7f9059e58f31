import { createContext, useContext } from 'react';

import type { Me } from '@/data/services/accounts';

/** Provided around the signed-in tree, which therefore never sees a null user. */
export const UserContext = createContext<Me | null>(null);

export function useUser(): Me {
  const user = useContext(UserContext);
  if (!user) {
    throw new Error('useUser requires a UserContext provider');
  }
  return user;
}
