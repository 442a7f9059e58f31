import type { components } from './generated/schema';

/** Every type of the server's OpenAPI file, by component name. */
export type Schemas = components['schemas'];

export interface Page<Item> {
  nextCursor: string | null;
  results: Item[];
}
