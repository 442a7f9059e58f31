import { screen } from '@testing-library/react-native';

import { signOut } from '../../support/actions';
import { advanceTime, flushUpdates } from '../../support/clock';
import { pressControl } from '../../support/renderApp';
import { queryButton, renderForm } from './support';

const COUNT_MESSAGE = /can have up to 10 photos/;

describe('picking', () => {
  test.each([{ durationMs: 62_000 }, { sizeBytes: 101 * 1024 * 1024 }])(
    'a video with %j is refused by name, and the rest are kept',
    async (video) => {
      const { device } = await renderForm();
      device.mediaPicker.nextItems = [
        { ...video, kind: 'video' },
        { kind: 'photo' },
      ];

      await pressControl('Choose from library');

      expect(screen.getByText(/up to 60 seconds and 100 MB/)).toBeOnTheScreen();
      expect(queryButton('Video 1')).toBeNull();
      expect(queryButton('Photo 1')).toBeOnTheScreen();
    },
  );

  test('an eleventh picked item is refused', async () => {
    const { device } = await renderForm();
    device.mediaPicker.nextItems = Array(11).fill({ kind: 'photo' });

    await pressControl('Choose from library');

    expect(screen.getByText('Evidence · 10 of 10')).toBeOnTheScreen();
    expect(screen.getByText(COUNT_MESSAGE)).toBeOnTheScreen();
  });

  test('the camera does not open once there are ten items', async () => {
    const { device } = await renderForm();
    device.mediaPicker.nextItems = Array(10).fill({ kind: 'photo' });
    await pressControl('Choose from library');

    await pressControl('Take a photo');

    expect(device.mediaPicker.requests).toHaveLength(1);
    expect(screen.getByText(COUNT_MESSAGE)).toBeOnTheScreen();
  });

  test('a removed item leaves the phone', async () => {
    const { device } = await renderForm();
    await pressControl('Take a photo');

    await pressControl('Remove photo 1');
    await pressControl('Remove');

    expect(queryButton('Photo 1')).toBeNull();
    expect(await device.files.listFileNames()).toEqual([]);
  });

  test('the library is offered when the camera is denied', async () => {
    const { device } = await renderForm();
    device.permissions.camera = 'blocked';

    await pressControl('Take a photo');
    await pressControl('Use the library instead');

    expect(device.mediaPicker.requests).toMatchObject([{ source: 'library' }]);
  });

  test('a camera that fails says so', async () => {
    const { device } = await renderForm();
    device.mediaPicker.isFailing = true;

    await pressControl('Record a video');

    expect(screen.getByText(/Couldn't open the camera/)).toBeOnTheScreen();
  });
});

describe('recording', () => {
  async function startRecording() {
    const app = await renderForm();
    await pressControl('Record audio');
    return app;
  }

  test('shows a timer and a level', async () => {
    await startRecording();

    await advanceTime(3_000);

    expect(screen.getByText('0:03')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Sound level').props['aria-valuenow'],
    ).toBeGreaterThan(0);
  });

  test('stops and is kept at five minutes', async () => {
    const { device } = await startRecording();

    jest.setSystemTime(Date.now() + 299_900);
    await advanceTime(200);

    expect(device.audioRecorder.isRecording).toBe(false);
    expect(queryButton('Recording 1')).toBeOnTheScreen();
  });

  test('stops and is kept when the app leaves the foreground', async () => {
    const { device } = await startRecording();

    await flushUpdates(() => device.lifecycle.setForeground(false));

    expect(queryButton('Recording 1')).toBeOnTheScreen();
  });

  test('stops and is kept when the screen closes', async () => {
    const app = await startRecording();

    await app.navigate('Incidents');
    await app.navigate('NewIncident');

    expect(app.device.audioRecorder.isRecording).toBe(false);
    expect(queryButton('Recording 1')).toBeOnTheScreen();
  });

  test('Discard keeps nothing', async () => {
    const { device } = await startRecording();

    await pressControl('Discard');

    expect(device.audioRecorder.isRecording).toBe(false);
    expect(queryButton('Recording 1')).toBeNull();
  });

  test('a recording that signing out interrupts leaves no draft or file', async () => {
    const app = await startRecording();

    await signOut(app);
    await flushUpdates();

    expect(app.store.getState().incidentDraft.drafts).toEqual([]);
    expect(await app.device.files.listFileNames()).toEqual([]);
  });

  test('a denied microphone is explained', async () => {
    const { device } = await renderForm();
    device.permissions.microphone = 'blocked';

    await pressControl('Record audio');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });
});
