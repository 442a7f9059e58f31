import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';

import { ThemeProvider } from '@/assets/theme';
import { MediaGallery } from '@/components/organisms/media/MediaGallery';
import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { AppRuntimeContext } from '@/hooks/app/useRuntime';
import { useMedia } from '@/hooks/media/useMedia';
import { CHUNK_BYTE_COUNT } from '@/outbox/uploads/sendUploadRequest';
import type { MediaItem } from '@/outbox/uploads/types';

import { createMediaItem } from '../../factories/media';
import { flushUpdates } from '../../support/clock';
import { pressControl } from '../../support/renderApp';
import { startRuntime } from '../../support/startRuntime';
import {
  createContent,
  enqueueFile,
  PARENT_ID,
} from '../../support/uploadActions';

function RecordGallery({ serverItems }: { serverItems: MediaItem[] }) {
  return <MediaGallery items={useMedia(PARENT_ID, serverItems)} />;
}

async function renderGallery(serverItems: MediaItem[] = []) {
  const phone = await startRuntime();
  render(
    <GestureHandlerRootView>
      <AppRuntimeContext value={phone.runtime}>
        <Provider store={phone.store}>
          <ThemeProvider preference="dark">
            <OverlayProvider>
              <RecordGallery serverItems={serverItems} />
            </OverlayProvider>
          </ThemeProvider>
        </Provider>
      </AppRuntimeContext>
    </GestureHandlerRootView>,
  );
  return phone;
}

function getImage(name: string) {
  return screen.getByRole('img', { name });
}

function failImage(name: string): Promise<void> {
  return flushUpdates(() => fireEvent(getImage(name), 'error'));
}

test('a tile shows the progress of its upload', async () => {
  const phone = await renderGallery();
  phone.api.holdNextResponse('PATCH /media/{id}/upload')();
  phone.api.holdNextResponse('PATCH /media/{id}/upload');

  await enqueueFile(phone, createContent(2 * CHUNK_BYTE_COUNT));

  expect(
    screen.getByRole('button', { name: 'Photo 1, 50%' }),
  ).toBeOnTheScreen();
});

test('a finished upload stays visible before its record is refetched', async () => {
  const phone = await renderGallery([createMediaItem()]);

  await enqueueFile(phone);

  expect(
    screen.getByRole('button', { name: 'Photo 2, Uploaded' }),
  ).toBeOnTheScreen();
});

test('Retry under the gallery sends a failed upload', async () => {
  const phone = await renderGallery();
  phone.api.refuseNext('POST /media', 409, { message: 'It is closed.' });
  await enqueueFile(phone);

  await pressControl(/It is closed/);

  expect(
    screen.getByRole('button', { name: 'Photo 1, Uploaded' }),
  ).toBeOnTheScreen();
});

test('an image loads again after its access token is refreshed', async () => {
  const { api, credentials } = await renderGallery([createMediaItem()]);
  api.refuseNext('GET /media/{id}/thumbnail', 401);

  await failImage('Photo 1');

  const token = api.getRequests('GET /media/{id}/thumbnail').at(-1)?.token;
  expect(token).not.toBe(credentials.accessToken);
  expect(getImage('Photo 1').props.source.headers).toEqual({
    Authorization: `Bearer ${token}`,
  });
});

test('a thumbnail that failed offline loads when the signal returns', async () => {
  const phone = await renderGallery([createMediaItem()]);
  await phone.setOffline(true);
  await failImage('Photo 1');
  expect(screen.queryByRole('img')).toBeNull();

  await phone.setOffline(false);

  expect(getImage('Photo 1')).toBeOnTheScreen();
});

test('a photo that fails with a valid token offers Retry', async () => {
  await renderGallery([createMediaItem()]);
  await pressControl('Photo 1, Uploaded');
  await failImage('Full-size photo');
  expect(screen.getByText("Couldn't open this photo")).toBeOnTheScreen();

  await pressControl('Retry');

  expect(getImage('Full-size photo')).toBeOnTheScreen();
});

test('Next moves from a photo to a video', async () => {
  const video = createMediaItem({ kind: 'video' });
  await renderGallery([createMediaItem(), video]);
  await pressControl('Photo 1, Uploaded');

  await pressControl('Next');

  expect(screen.getByTestId('video-player').props.source.uri).toContain(
    video.url,
  );
});

test('a recording plays, and skips no further than its end', async () => {
  await renderGallery([createMediaItem({ durationMs: 8_000, kind: 'audio' })]);
  await pressControl('Recording 1, Uploaded');

  await pressControl('Play');
  await pressControl('Forward 10 seconds');

  expect(screen.getByTestId('audio-player').props.isPlaying).toBe(true);
  expect(screen.getAllByText(/^0?0:08$/)).toHaveLength(2);
});

test("another phone's unfinished item says why it cannot open", async () => {
  await renderGallery([createMediaItem({ uploadState: 'pending' })]);

  await pressControl('Photo 1, Pending');

  expect(screen.getByText('Not uploaded yet')).toBeOnTheScreen();
});
