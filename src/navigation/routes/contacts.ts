import { ContactsScreen } from '@/screens/Contacts/ContactsScreen';

import type { ContactParams } from '../params/contacts';
import type { Routes } from '../types';

export const contactRoutes: Routes<ContactParams> = {
  Contacts: { component: ContactsScreen },
};
