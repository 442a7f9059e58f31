import { ApiClient } from './ApiClient';
import type { Stack } from './Stack';

/** The people of dev/seed/organisations.json. All but the last five are at Harbour Terminal. */
const USER_NAMES = {
  staff: 'Ngozi Eze',
  secondStaff: 'Yusuf Garba',
  thirdStaff: 'Femi Ade',
  officer: 'Amaka Obi',
  secondOfficer: 'Tunde Bello',
  thirdOfficer: 'Musa Danjuma',
  supervisor: 'Kemi Adeyemi',
  admin: 'Chidi Okafor',
  headOfficeStaff: 'Grace Udo',
  headOfficeOfficer: 'Halima Sani',
  depotOfficer: 'Tamuno Briggs',
  depotSupervisor: 'Ebere Nwosu',
};

export type UserKey = keyof typeof USER_NAMES;
export type OrganisationName =
  'Meridian Logistics' | 'Palmgrove Estates' | 'Savanna Energy';

export interface TestSite {
  id: string;
  lat: number;
  lng: number;
  name: string;
}

export interface TestUser {
  email: string;
  id: string;
  name: string;
  phone: string;
  siteId: string | null;
}

export interface Tokens {
  accessToken: string;
  alertToken: string;
  refreshToken: string;
}

interface OrganisationRecord {
  id: string;
  name: string;
  sites: TestSite[];
  users: TestUser[];
}

function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) {
    throw new Error(`The organisation has no user or site named "${name}".`);
  }
  return item;
}

/** A seeded organisation with its sites, users and contacts, and no shifts or history. */
export class Organisation {
  readonly id: string;
  readonly name: string;

  private constructor(
    private readonly stack: Stack,
    private readonly record: OrganisationRecord,
  ) {
    this.id = record.id;
    this.name = record.name;
  }

  static async create(
    stack: Stack,
    name: OrganisationName,
  ): Promise<Organisation> {
    return new Organisation(
      stack,
      await stack.arrange('accounts.create_organisation', { name }),
    );
  }

  async createApiClient(user: TestUser | UserKey): Promise<ApiClient> {
    const { accessToken } = await this.issueTokens(user);
    return new ApiClient(this.stack.apiUrl, accessToken);
  }

  getSite(name: string): TestSite {
    return findByName(this.record.sites, name);
  }

  getUser(user: TestUser | UserKey): TestUser {
    return typeof user === 'string'
      ? this.getUserByName(USER_NAMES[user])
      : user;
  }

  getUserByName(name: string): TestUser {
    return findByName(this.record.users, name);
  }

  /** Opens a new session. */
  issueTokens(user: TestUser | UserKey): Promise<Tokens> {
    return this.stack.arrange('accounts.issue_tokens', {
      user_id: this.getUser(user).id,
    });
  }

  /** Starts a shift at the user's assigned site, and returns their API client. */
  async startShift(user: TestUser | UserKey): Promise<ApiClient> {
    const api = await this.createApiClient(user);
    await api.post('/shifts', { siteId: this.getUser(user).siteId });
    return api;
  }
}
