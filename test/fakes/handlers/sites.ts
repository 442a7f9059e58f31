import { createSite } from '../../factories/sites';
import type { Handlers } from '../routes';

export function createSiteRecords() {
  return { sites: [createSite()] };
}

export const siteHandlers: Handlers = {
  'GET /sites': (_, { sites }) => ({ results: sites }),
};
