import type { Schemas } from '@/data/types';

import { createMuster } from '../../factories/musters';
import { requireRecord, type Handlers } from '../routes';

type Muster = Schemas['Muster'];

export function createMusterRecords() {
  return { musters: [] as Muster[], rollEntries: [] as Schemas['RollEntry'][] };
}

function updateMuster(
  records: { musters: Muster[] },
  id: string | undefined,
  changes: Partial<Muster>,
): Muster {
  const muster = requireRecord(records.musters, id);
  const updated = { ...muster, ...changes, version: muster.version + 1 };
  records.musters = records.musters.map((item) =>
    item === muster ? updated : item,
  );
  return updated;
}

export const musterHandlers: Handlers = {
  'GET /musters': (_, { musters }) => ({
    nextCursor: null,
    results: musters.filter(({ closedAt }) => closedAt !== null),
  }),
  'GET /musters/{id}': ({ params }, { musters }) =>
    requireRecord(musters, params.id),
  'GET /musters/{id}/roll': ({ query }, { rollEntries }) => ({
    nextCursor: null,
    results: rollEntries.filter(
      ({ checkedInAt }) => (query.status === 'missing') === !checkedInAt,
    ),
  }),
  'GET /musters/open': (_, { musters }) => ({
    results: musters.filter(({ closedAt }) => closedAt === null),
  }),
  'POST /musters': ({ body }, records) => {
    const muster = createMuster({ ...body, allowedActions: ['close'] });
    records.musters = [muster, ...records.musters];
    return muster;
  },
  'POST /musters/{id}/check-in': ({ body, params }, records) =>
    updateMuster(records, params.id, { checkedInAt: body.at }),
  'POST /musters/{id}/close': ({ params }, records) =>
    updateMuster(records, params.id, {
      allowedActions: [],
      closedAt: new Date().toISOString(),
    }),
  'POST /musters/{id}/roll/{entry_id}/mark-missing': () => undefined,
  'POST /musters/{id}/roll/{entry_id}/mark-present': () => undefined,
  'POST /musters/check-in': ({ body }, records) =>
    updateMuster(records, records.musters[0]?.id, { checkedInAt: body.at }),
};
