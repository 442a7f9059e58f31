import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { PLATE_RULE_MESSAGE } from '@/utils/plateReading/plateText';

import { createUser } from '../../factories/accounts';
import { createGateEvent } from '../../factories/gate';
import { SITE_ID } from '../../factories/sites';
import { advanceTime, flushUpdates } from '../../support/clock';
import {
  enterText,
  mountApp,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import { getSentEvents, openGate, scanPlate } from './support';

afterEach(() => jest.restoreAllMocks());

describe('reading a plate', () => {
  test('a clean read is saved with a scan and a save', async () => {
    const app = await openGate();

    await scanPlate(app, 'ab-123 cd');
    await pressControl('Save entry');

    expect(getSentEvents(app)).toMatchObject([
      { ocrText: 'ab-123 cd', plate: 'AB123CD', siteId: SITE_ID },
    ]);
    expect(screen.getByText('Vehicle history')).toBeOnTheScreen();
  });

  test('a doubtful read marks its character and blocks saving', async () => {
    await scanPlate(await openGate(), 'KJA-48O XA');

    expect(
      screen.getByTestId('doubtful-character', { includeHiddenElements: true }),
    ).toHaveTextContent('O');
    expect(screen.getByRole('button', { name: 'Save entry' })).toBeDisabled();
  });

  test.each([
    ['Confirm', 'KJA48OXA'],
    [/Is\sit\sKJA480XA\?/, 'KJA480XA'],
  ])('pressing %s saves %s, with the raw text', async (control, plate) => {
    const app = await openGate();
    await scanPlate(app, 'KJA-48O XA');

    await pressControl(control);
    await pressControl('Save entry');

    expect(getSentEvents(app)).toMatchObject([
      { ocrText: 'KJA-48O XA', plate },
    ]);
  });

  test('on a narrow screen, the main action confirms a doubtful read', async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ fontScale: 1, height: 568, scale: 2, width: 320 });
    await scanPlate(await openGate(), 'KJA-48O XA');

    await pressControl('Confirm plate');

    expect(screen.getByRole('button', { name: 'Save entry' })).toBeEnabled();
  });

  test('a photo does not replace a typed plate', async () => {
    await openGate();
    await enterText('Plate number', 'LK67 WTR');

    await pressControl('Add photo');

    expect(screen.getByLabelText('Plate number')).toHaveDisplayValue(
      'LK67 WTR',
    );
  });

  test('a failed recognition keeps the photo and asks for the plate', async () => {
    const app = await openGate();
    app.device.camera.failure = 'recognition';

    await pressControl('Scan plate');

    expect(screen.getByText(/Couldn't read a plate/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retake' })).toBeOnTheScreen();
  });

  test('the torch switch lights the torch', async () => {
    const { device } = await openGate();

    await pressControl('Torch', 'switch');

    expect(device.camera.isTorchOn).toBe(true);
  });

  test('the torch stays on for the next vehicle', async () => {
    const app = await openGate();
    await pressControl('Torch', 'switch');
    await scanPlate(app, 'AB-123-CD');
    await pressControl('Save entry');

    await pressControl('Next vehicle');

    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  test('with the camera denied, the plate is typed', async () => {
    const app = await openGate({
      arrange: ({ device }) => (device.permissions.camera = 'blocked'),
    });

    await enterText('Plate number', 'gö ab 123');
    await pressControl('Save entry');

    expect(getSentEvents(app)).toMatchObject([
      { ocrText: null, plate: 'GÖAB123' },
    ]);
  });
});

describe('saving', () => {
  test('a refused plate states the rule', async () => {
    await openGate();
    await enterText('Plate number', 'A 1');

    await pressControl('Save entry');

    expect(screen.getByText(PLATE_RULE_MESSAGE)).toBeOnTheScreen();
  });

  test('a double tap saves once', async () => {
    const app = await openGate();
    await enterText('Plate number', 'AB123CD');
    const button = screen.getByRole('button', { name: 'Save entry' });

    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(getSentEvents(app)).toHaveLength(1);
  });

  test('a storage failure is shown and keeps the form', async () => {
    const app = await openGate();
    await enterText('Plate number', 'AB123CD');
    // redux-persist logs its own failed write.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    app.device.storage.isWriteFailing = true;

    await pressControl('Save entry');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('AB123CD');
  });

  test('a photo that cannot be stored does not lose the entry', async () => {
    const app = await openGate();
    await scanPlate(app, 'AB-123-CD');
    app.device.files.storage.isWriteFailing = true;

    await pressControl('Save entry');

    expect(screen.getByText(/^Saved without the photo/)).toBeOnTheScreen();
    expect(getSentEvents(app)).toHaveLength(1);
  });

  test('an officer without a current site chooses one', async () => {
    const app = await openGate({
      user: createUser({ currentSiteId: null, role: 'officer' }),
    });
    await enterText('Plate number', 'AB123CD');

    await pressControl(/^Site/);
    await pressControl('Harbour Terminal', 'radio');
    await advanceTime(500);
    await pressControl('Save entry');

    expect(getSentEvents(app)).toMatchObject([{ siteId: SITE_ID }]);
  });

  test('an offline entry shows as pending', async () => {
    const app = await openGate();
    await app.setOffline(true);
    await enterText('Plate number', 'AB123CD');

    await pressControl('Save entry');

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  test('an offline entry keeps its time', async () => {
    const app = await openGate();
    await app.setOffline(true);
    await enterText('Plate number', 'AB123CD');
    const savedAt = new Date().toISOString();
    await pressControl('Save entry');

    await advanceTime(60_000);
    await app.setOffline(false);

    expect(app.api.records.gateEvents).toMatchObject([{ at: savedAt }]);
  });

  test('a slow history request does not delay saving', async () => {
    const app = await openGate();
    app.api.holdNextResponse('GET /gate-events');
    await enterText('Plate number', 'AB123CD');
    await advanceTime(500);

    await pressControl('Save entry');

    expect(getSentEvents(app)).toHaveLength(1);
  });
});

describe('the order of entries and exits', () => {
  test('a second entry warns, with when and where, and is saved', async () => {
    const app = await openGate({
      records: { gateEvents: [createGateEvent()] },
    });
    await enterText('Plate number', 'KJA482XA');

    await pressControl('Entry', 'radio');

    expect(
      screen.getByText(/^Entered Harbour Terminal today at \d\d:\d\d/),
    ).toBeOnTheScreen();
    await pressControl('Save entry');
    expect(getSentEvents(app)).toHaveLength(1);
  });

  test('an exit with no entry warns', async () => {
    await openGate();
    await enterText('Plate number', 'KJA482XA');

    await pressControl('Exit', 'radio');

    expect(screen.getByText('No entry recorded here')).toBeOnTheScreen();
  });

  test('a vehicle inside another site defaults to an entry', async () => {
    const gateEvents = [createGateEvent({ siteId: 'site-2' })];
    await openGate({ records: { gateEvents } });

    await enterText('Plate number', 'KJA482XA');

    expect(screen.getByRole('radio', { name: 'Entry' })).toBeChecked();
  });

  test('offline, a vehicle inside defaults to an exit, even if Gate was never opened', async () => {
    const app = await renderApp({
      records: { gateEvents: [createGateEvent()] },
    });
    await app.setOffline(true);
    await app.navigate('Gate');

    await enterText('Plate number', 'kja 482 xa');

    expect(screen.getByRole('radio', { name: 'Exit' })).toBeChecked();
  });

  test('a queued entry makes the next direction an exit', async () => {
    const app = await openGate();
    await app.setOffline(true);
    await enterText('Plate number', 'AB123CD');
    await pressControl('Save entry');
    await pressControl('Next vehicle');

    await enterText('Plate number', 'AB123CD');

    expect(screen.getByRole('radio', { name: 'Exit' })).toBeChecked();
  });

  test('an entry sent just before the signal drops still counts after a restart', async () => {
    const app = await openGate();
    app.api.refuseAll('GET /vehicles/on-site', 503);
    app.api.refuseAll('GET /gate-events', 503);
    await enterText('Plate number', 'AB123CD');
    await pressControl('Save entry');
    await flushUpdates();
    await app.setOffline(true);
    screen.unmount();
    await (await mountApp(await app.restart())).navigate('Gate');

    await enterText('Plate number', 'AB123CD');

    expect(screen.getByRole('radio', { name: 'Exit' })).toBeChecked();
  });
});
