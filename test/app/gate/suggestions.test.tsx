import { fireEvent, screen } from '@testing-library/react-native';

import type { GateEvent } from '@/data/services/gate';

import { createGateEvent } from '../../factories/gate';
import {
  enterText,
  pressControl,
  type RenderedApp,
} from '../../support/renderApp';
import { getSentEvents, openGate, scanPlate } from './support';

function openGateWith(...events: Partial<GateEvent>[]): Promise<RenderedApp> {
  return openGate({ records: { gateEvents: events.map(createGateEvent) } });
}

test('part of the plate of a vehicle inside is enough to save its exit', async () => {
  const app = await openGateWith({ plate: 'KJA482XA' });
  await enterText('Plate number', ' 48');

  await pressControl('Use KJA482XA');
  await pressControl('Save exit');

  expect(getSentEvents(app)).toMatchObject([
    { direction: 'exit', plate: 'KJA482XA' },
  ]);
});

test('leaving a partial plate shows no error while a vehicle is offered', async () => {
  await openGateWith({ plate: 'KJA482XA' });
  await enterText('Plate number', '48');

  fireEvent(screen.getByLabelText('Plate number'), 'blur');

  expect(screen.queryByText(/^A plate has/)).toBeNull();
});

test('a read with one wrong character offers the vehicle inside', async () => {
  const app = await openGateWith({ plate: 'KJA482XA' });

  await scanPlate(app, 'KJA-432 XA');

  expect(
    screen.getByRole('button', { name: 'Use KJA482XA' }),
  ).toBeOnTheScreen();
});

test.each([
  ['a known plate', 'KJA432XA', [{ plate: 'KJA482XA' }, { plate: 'KJA432XA' }]],
  ['two wrong characters', 'KJA433XA', [{ plate: 'KJA482XA' }]],
  ['one character', 'K', [{ plate: 'KJA482XA' }]],
  [
    'a vehicle inside another site',
    'KJA',
    [{ plate: 'KJA482XA', siteId: 'site-2' }],
  ],
])('nothing is offered for %s', async (_, text, events) => {
  await openGateWith(...events);

  await enterText('Plate number', text);

  expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
});
