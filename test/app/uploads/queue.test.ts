import { CHUNK_BYTE_COUNT } from '@/outbox/uploads/sendUploadRequest';
import { selectQueuedItems } from '@/store/slices/outbox';
import { selectUploads } from '@/store/slices/uploads';

import { createSampleMedia } from '../../../dev/device/sampleMedia';
import { createUser } from '../../factories/accounts';
import { createMediaItem } from '../../factories/media';
import storedUpload from '../../fixtures/uploadFormat1.json';
import { enqueueEntry, raiseAlert } from '../../support/actions';
import { advanceTime, flushUpdates } from '../../support/clock';
import { startRuntime, type TestPhone } from '../../support/startRuntime';
import {
  createContent,
  enqueueFile,
  enqueueFiles,
  importFile,
  PARENT_ID,
  startOffline,
} from '../../support/uploadActions';

const CHUNK_ROUTE = 'PATCH /media/{id}/upload';
const VIDEO = createContent(2 * CHUNK_BYTE_COUNT + 10);
const CHUNK_OFFSETS = [0, CHUNK_BYTE_COUNT, 2 * CHUNK_BYTE_COUNT];

function getUploads({ store }: TestPhone) {
  return selectUploads(store.getState());
}

function getSentOffsets({ api }: TestPhone): number[] {
  return api
    .getRequests(CHUNK_ROUTE)
    .map(({ headers }) => Number(headers['Upload-Offset']));
}

function hasReceivedVideo({ api }: TestPhone): boolean {
  return api.records.uploads[0]?.content.join() === VIDEO.join();
}

function enqueueParent(phone: TestPhone): Promise<void> {
  return enqueueEntry(phone, {
    groupId: 'parent',
    request: {
      data: { id: PARENT_ID },
      method: 'POST',
      url: '/deliveries/test',
    },
  });
}

describe('sending', () => {
  test('a finished upload leaves nothing on the phone', async () => {
    const phone = await startRuntime();

    await enqueueFile(phone, VIDEO, 'video');

    expect(hasReceivedVideo(phone)).toBe(true);
    expect(await phone.device.files.listFileNames()).toEqual([]);
    expect(getUploads(await phone.restart())).toEqual([]);
  });

  test("a video's thumbnail goes with its announcement", async () => {
    const phone = await startRuntime();

    await enqueueFile(phone, undefined, 'video');

    expect(phone.api.getBodies('POST /media')[0]?.thumbnail).toMatch(/^\/9j\//);
  });

  test('an announcement states how long the file was queued, across a restart', async () => {
    const offlinePhone = await startOffline();
    await enqueueFile(offlinePhone);
    const phone = await offlinePhone.restart();
    await advanceTime(121_000);

    await phone.setOffline(false);

    expect(
      phone.api.getBodies('POST /media').at(-1)?.queuedDurationMs,
    ).toBeGreaterThanOrEqual(120_000);
  });

  test('one chunk is in flight at a time', async () => {
    const phone = await startRuntime();
    phone.api.holdNextResponse(CHUNK_ROUTE);

    await enqueueFile(phone);
    await enqueueFile(phone);

    expect(getSentOffsets(phone)).toEqual([0]);
  });

  test('every file is announced first, and the smallest is sent first', async () => {
    const phone = await startRuntime();
    const video = await importFile(phone, VIDEO, 'video');
    const photo = await importFile(phone);
    phone.api.holdNextResponse(CHUNK_ROUTE);

    await enqueueFiles(phone, [video, photo]);

    expect(phone.api.getRequests('POST /media')).toHaveLength(2);
    expect(phone.api.getRequests(CHUNK_ROUTE)[0]?.params.id).toBe(photo.id);
  });

  test('a file that is enqueued twice is queued once', async () => {
    const phone = await startOffline();
    const file = await enqueueFile(phone);

    await enqueueFiles(phone, [file]);

    expect(getUploads(phone)).toHaveLength(1);
  });

  test('the file is kept until the server has checked it', async () => {
    const phone = await startRuntime();
    phone.api.setHandler('GET /media/{id}/upload', () => ({
      item: createMediaItem({ uploadState: 'pending' }),
      offset: 100,
    }));

    const file = await enqueueFile(phone);
    await advanceTime(3_000);

    expect(phone.api.getRequests('GET /media/{id}/upload')).toHaveLength(3);
    expect(await phone.device.files.listFileNames()).toEqual([file.fileName]);
  });

  test('a file over its limit is not copied', async () => {
    const { device, runtime } = await startRuntime();
    const video = createSampleMedia('video', { durationMs: 90_000 });

    await expect(runtime.uploads.importFile(video)).rejects.toThrow(
      '60 seconds',
    );
    expect(await device.files.listFileNames()).toEqual([]);
  });

  test('a failed write rejects, so that the form keeps its files', async () => {
    const phone = await startRuntime();
    const file = await importFile(phone);
    phone.device.storage.isWriteFailing = true;
    const target = {
      label: '',
      parentId: PARENT_ID,
      parentType: 'gate',
    } as const;

    await expect(
      phone.runtime.uploads.enqueue([file], target),
    ).rejects.toThrow();
    expect(getUploads(phone)).toEqual([]);
  });
});

describe('resuming', () => {
  test.each([0, 1, 2])(
    'losing the response to chunk %s sends no byte twice',
    async (chunkIndex) => {
      const phone = await startRuntime();
      for (let index = 0; index < chunkIndex; index += 1) {
        phone.api.holdNextResponse(CHUNK_ROUTE)();
      }
      phone.api.loseNextResponse(CHUNK_ROUTE);

      await enqueueFile(phone, VIDEO);
      await advanceTime(5_000);

      expect(getSentOffsets(phone)).toEqual(CHUNK_OFFSETS);
      expect(getUploads(phone)).toEqual([]);
    },
  );

  test("a restart resumes from the server's offset", async () => {
    const phone = await startRuntime();
    phone.api.holdNextResponse(CHUNK_ROUTE);
    await enqueueFile(phone, VIDEO);

    await phone.restart();

    expect(getSentOffsets(phone)).toEqual(CHUNK_OFFSETS);
    expect(hasReceivedVideo(phone)).toBe(true);
  });

  test('retries follow the schedule of the outbox', async () => {
    const phone = await startRuntime();
    phone.api.refuseAll(CHUNK_ROUTE, 503);
    await enqueueFile(phone);
    const attemptCounts = [];

    for (const durationMs of [4_000, 1_000, 14_000, 1_000, 59_000, 1_000]) {
      await advanceTime(durationMs);
      attemptCounts.push(getSentOffsets(phone).length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test('a returning signal resumes at once', async () => {
    const phone = await startOffline();
    await enqueueFile(phone);

    await phone.setOffline(false);

    expect(getUploads(phone)).toEqual([]);
  });

  test('an upload that the server removed starts again', async () => {
    const phone = await startRuntime();
    const releaseResponse = phone.api.holdNextResponse(CHUNK_ROUTE);
    await enqueueFile(phone, VIDEO);
    phone.api.records.uploads = [];

    releaseResponse();
    await advanceTime(6_000);

    expect(hasReceivedVideo(phone)).toBe(true);
  });

  test('an upload in format 1 is sent', async () => {
    const { api } = await startRuntime({
      arrange: ({ device }) => {
        device.files.storage.entries['photo.jpg'] = 'data:;base64,AQID';
        device.storage.entries[`upload.${storedUpload.id}`] =
          JSON.stringify(storedUpload);
      },
      user: createUser({ id: storedUpload.userId }),
    });

    expect(api.records.uploads[0]?.content.join()).toBe('1,2,3');
  });
});

describe('the outbox', () => {
  test('an upload waits until its parent is accepted', async () => {
    const phone = await startRuntime();
    phone.api.refuseNext('POST /deliveries/test', 409);
    await enqueueParent(phone);
    await enqueueFile(phone);
    expect(phone.api.records.uploads).toEqual([]);

    await flushUpdates(() => phone.runtime.queue.retryGroup('parent'));

    expect(phone.api.records.uploads).toHaveLength(1);
  });

  test('discarding a parent discards its files', async () => {
    const phone = await startOffline();
    await enqueueParent(phone);
    await enqueueFile(phone);
    const [parent] = selectQueuedItems(phone.store.getState());

    await flushUpdates(() => phone.runtime.queue.discardItem(parent?.id ?? ''));

    expect(await phone.device.files.listFileNames()).toEqual([]);
  });

  test('no chunk is sent while an alert is in flight', async () => {
    const phone = await startRuntime();
    const releaseChunk = phone.api.holdNextResponse(CHUNK_ROUTE);
    const releaseAlert = phone.api.holdNextResponse('POST /alerts');
    await enqueueFile(phone, VIDEO);
    await raiseAlert(phone, 'panic');

    await flushUpdates(releaseChunk);
    expect(phone.api.getRequests('POST /alerts')).toHaveLength(1);
    expect(getSentOffsets(phone)).toEqual([0]);

    await flushUpdates(releaseAlert);
    expect(hasReceivedVideo(phone)).toBe(true);
  });

  test('an alert aborts the chunk in flight, which counts as no failure', async () => {
    const phone = await startRuntime();
    const releaseChunk = phone.api.holdNextResponse(CHUNK_ROUTE);
    phone.api.holdNextResponse('POST /alerts');
    await enqueueFile(phone, VIDEO);

    await raiseAlert(phone, 'duress');
    await flushUpdates(releaseChunk);

    expect(getUploads(phone)).toMatchObject([
      { attemptCount: 0, nextRequest: 'status', offset: 0 },
    ]);
  });
});
