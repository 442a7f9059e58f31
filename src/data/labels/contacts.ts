import type { Schemas } from '../types';

export const SERVICE_LABELS: Record<Schemas['ContactService'], string> = {
  all: 'All services',
  police: 'Police',
  fire: 'Fire',
  medical: 'Medical',
  road_safety: 'Road safety',
};
