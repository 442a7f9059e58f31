import { screen } from '@testing-library/react-native';

import { saveIncidentDraft } from '@/store/slices/incidentDraft';
import { selectUploads } from '@/store/slices/uploads';

import { createMediaItem } from '../../factories/media';
import { flushUpdates } from '../../support/clock';
import {
  pressControl,
  pressDrawerItem,
  renderApp,
} from '../../support/renderApp';
import { startRuntime } from '../../support/startRuntime';
import {
  createContent,
  enqueueFile,
  enqueueFiles,
  importFile,
} from '../../support/uploadActions';

async function openFailedUpload() {
  const app = await renderApp();
  app.api.refuseNext('PATCH /media/{id}/upload', 400, { message: 'Refused.' });
  await enqueueFile(app);
  await pressControl('Sync status: 1 failed');
  return app;
}

test("the server's refusal of the content survives a restart", async () => {
  const phone = await startRuntime();
  phone.api.setHandler('GET /media/{id}/upload', () => ({
    item: createMediaItem({ failureReason: 'Damaged.', uploadState: 'failed' }),
    offset: 100,
  }));
  await enqueueFile(phone);

  const { store } = await phone.restart();

  expect(selectUploads(store.getState())[0]?.failureReason).toBe('Damaged.');
});

test('a missing file fails without blocking the next one', async () => {
  const phone = await startRuntime();
  const missingFile = await importFile(phone);
  await phone.device.files.deleteFile(missingFile.fileName);

  await enqueueFiles(phone, [missingFile, await importFile(phone)]);

  expect(selectUploads(phone.store.getState())).toMatchObject([
    { failureReason: "This phone can't read the file any more." },
  ]);
});

test('Retry on the outbox screen restarts a failed upload', async () => {
  const { api } = await openFailedUpload();

  await pressControl('Retry Photo · Theft report');

  expect(api.getBodies('POST /media').at(-1)?.shouldRestart).toBe(true);
  expect(screen.getByText('Nothing waiting to send')).toBeOnTheScreen();
});

test('a file that exceeded the quota is sent whole by a retry after a restart', async () => {
  const firstRun = await startRuntime();
  firstRun.api.refuseNext('POST /media', 409, { code: 'quota_exceeded' });
  const content = createContent(100);
  const { id } = await enqueueFile(firstRun, content);
  const { api, runtime } = await firstRun.restart();

  await flushUpdates(() => runtime.uploads.retryUpload(id));

  expect(api.records.uploads).toMatchObject([{ content }]);
});

test('Discard removes an upload from the phone and the server', async () => {
  const { api, device } = await openFailedUpload();
  await pressControl('Discard Photo · Theft report');

  await pressControl('Discard');

  expect(api.records.uploads).toEqual([]);
  expect(await device.files.listFileNames()).toEqual([]);
});

test('signing out lists an unsent upload', async () => {
  const app = await renderApp();
  await app.setOffline(true);
  await enqueueFile(app, undefined, 'audio');

  await pressDrawerItem('Sign out');

  expect(screen.getByText(/Recording · Theft report/)).toBeOnTheScreen();
});

test('signing out lists a draft that has a file', async () => {
  const app = await renderApp();
  const draft = {
    alertId: null,
    category: null,
    description: '',
    files: [await importFile(app)],
    hiddenFromName: null,
    id: 'draft-1',
    severity: null,
    siteId: null,
    witnesses: [],
  };
  await flushUpdates(() => app.store.dispatch(saveIncidentDraft(draft)));

  await pressDrawerItem('Sign out');

  expect(screen.getByText(/Draft incident report/)).toBeOnTheScreen();
});
