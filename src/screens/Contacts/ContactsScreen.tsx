import type { ReactElement } from 'react';

import { Screen } from '@/components/templates/Screen';

export function ContactsScreen(): ReactElement {
  return <Screen title="Contacts">{null}</Screen>;
}
