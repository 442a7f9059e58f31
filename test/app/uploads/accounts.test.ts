import { v4 as createUuid } from 'uuid';

import { selectUploads } from '@/store/slices/uploads';

import { createUser } from '../../factories/accounts';
import { signIn, signOut } from '../../support/actions';
import { flushUpdates } from '../../support/clock';
import type { TestPhone } from '../../support/startRuntime';
import {
  enqueueFile,
  importFile,
  startOffline,
} from '../../support/uploadActions';

async function expireSession(phone: TestPhone): Promise<void> {
  await flushUpdates(() => phone.runtime.session.expire());
  await phone.setOffline(false);
}

test('an expired session keeps the upload for its owner', async () => {
  const phone = await startOffline();
  await enqueueFile(phone);
  await expireSession(phone);

  await signIn(phone);

  expect(phone.api.records.uploads[0]?.content).toHaveLength(100);
});

test("another user neither sees, sends nor wipes the owner's upload", async () => {
  const phone = await startOffline();
  const file = await enqueueFile(phone);
  await expireSession(phone);

  await signIn(phone, createUser({ id: createUuid() }));
  expect(selectUploads(phone.store.getState())).toEqual([]);
  await signOut(phone);

  expect(phone.api.records.uploads).toEqual([]);
  expect(await phone.device.files.listFileNames()).toEqual([file.fileName]);
});

test('signing out wipes uploads and the files of drafts', async () => {
  const phone = await startOffline();
  await enqueueFile(phone);
  await importFile(phone, undefined, 'video');

  await signOut(phone);

  expect(await phone.device.files.listFileNames()).toEqual([]);
  expect(Object.keys(phone.device.storage.entries).join()).not.toContain(
    'upload.',
  );
});
