import { createContact } from '../../factories/contacts';
import type { Handlers } from '../routes';

export function createContactRecords() {
  return { contacts: [createContact()] };
}

export const contactHandlers: Handlers = {
  'GET /contacts': (_, { contacts }) => ({ results: contacts }),
};
