import {
  createCredentials,
  createOrganisation,
  createTokenPair,
  createUser,
} from '../../factories/accounts';
import type { Handlers } from '../routes';

export function createAccountRecords() {
  return { me: createUser(), organisations: [createOrganisation()] };
}

export const accountHandlers: Handlers = {
  'GET /me': (_, { me }) => me,
  'GET /organisations': (_, { organisations }) => ({ results: organisations }),
  'PATCH /me': ({ body }, records) => (records.me = { ...records.me, ...body }),
  'POST /auth/alert-token/revoke': () => undefined,
  'POST /auth/change-password': (_, records) =>
    (records.me = { ...records.me, mustChangePassword: false }),
  'POST /auth/refresh': () => createTokenPair(),
  'POST /auth/sign-out': () => undefined,
  'POST /auth/sso/start': () => ({
    url: 'https://watchpost.test/auth/sign-in/1',
  }),
  'POST /auth/token': (_, { me }) => createCredentials(me),
};
