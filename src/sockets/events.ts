import type { Schemas } from '@/data/types';

export type ClientMessage = Schemas['ClientMessage'];
export type ServerEvent = Schemas['ServerEvent'];
