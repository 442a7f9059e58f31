import {
  saveIncidentDraft,
  selectIncidentDrafts,
  type IncidentDraft,
} from '@/store/slices/incidentDraft';

import { createUser } from '../../factories/accounts';
import { signIn, signOut } from '../../support/actions';
import { flushUpdates } from '../../support/clock';
import { startRuntime } from '../../support/startRuntime';

const DRAFT: IncidentDraft = {
  alertId: null,
  category: 'theft',
  description: 'The padlock on bay 4 was cut.',
  files: [],
  hiddenFromName: null,
  id: 'draft-1',
  severity: 'high',
  siteId: null,
  witnesses: [],
};

async function startWithDraft() {
  const phone = await startRuntime();
  phone.store.dispatch(saveIncidentDraft(DRAFT));
  return phone;
}

test('a draft outlasts an expired session and a restart', async () => {
  const phone = await startWithDraft();
  await flushUpdates(() => phone.runtime.session.expire());
  const restartedPhone = await phone.restart();

  await signIn(restartedPhone);

  expect(selectIncidentDrafts(restartedPhone.store.getState())).toEqual([
    DRAFT,
  ]);
});

test('another user never gets the draft of an expired session', async () => {
  const phone = await startWithDraft();
  await flushUpdates(() => phone.runtime.session.expire());

  await signIn(phone, createUser({ id: 'another-user' }));

  expect(selectIncidentDrafts(phone.store.getState())).toEqual([]);
});

test('signing out removes the draft and its author', async () => {
  const phone = await startWithDraft();

  await signOut(phone);

  expect(phone.store.getState().incidentDraft).toEqual({
    drafts: [],
    userId: null,
  });
});
