import { screen } from '@testing-library/react-native';

import type { VisitorDetail } from '@/data/services/visitors';
import { formatClockTime } from '@/utils/time';

import { createSite, SITE_NAME } from '../../factories/sites';
import { createVisitor } from '../../factories/visitors';
import { advanceTime, flushUpdates } from '../../support/clock';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

async function openVisitors(...visitors: VisitorDetail[]) {
  const app = await renderApp({ records: { visitors } });
  await app.navigate('Visitors');
  return app;
}

async function enterSearch(text: string) {
  await enterText('Search visitors', text);
  await advanceTime(300);
  await flushUpdates();
}

test('Home counts the pending visitors and gives the first time', async () => {
  await renderApp({
    records: { visitors: [createVisitor(), createVisitor()] },
  });

  expect(
    screen.getByRole('button', {
      name: `2 visitors waiting, First expected at ${formatClockTime(Date.now())}`,
    }),
  ).toBeOnTheScreen();
});

test('the Home row opens the tab that it counts', async () => {
  await renderApp({
    records: { visitors: [createVisitor({ status: 'checked_in' })] },
  });

  await pressControl(/^1 visitor on site/);

  expect(screen.getByRole('tab', { name: 'On-site 1' })).toBeSelected();
});

test('an approved visitor moves to the Approved tab', async () => {
  await openVisitors(createVisitor());

  await pressControl('Approve Bola Ajayi');

  expect(screen.getByText('No requests waiting')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Approved 1' })).toBeOnTheScreen();
});

test('a second tap sends no second request', async () => {
  const { api } = await openVisitors(createVisitor());
  api.holdNextResponse('POST /visitors/{id}/approve');

  await pressControl('Approve Bola Ajayi');
  await pressControl('Approve Bola Ajayi');

  expect(api.getRequests('POST /visitors/{id}/approve')).toHaveLength(1);
});

test('a double tap does not approve the next visitor', async () => {
  const { api } = await openVisitors(
    createVisitor(),
    createVisitor({ name: 'Rita Etim' }),
  );

  await pressControl('Approve Bola Ajayi');
  await pressControl('Approve Rita Etim');

  expect(api.getRequests('POST /visitors/{id}/approve')).toHaveLength(1);
});

test('the next visitor can be approved a second later', async () => {
  const { api } = await openVisitors(
    createVisitor(),
    createVisitor({ name: 'Rita Etim' }),
  );
  await pressControl('Approve Bola Ajayi');
  await advanceTime(1000);

  await pressControl('Approve Rita Etim');

  expect(api.getRequests('POST /visitors/{id}/approve')).toHaveLength(2);
});

test('a reason of only spaces is not sent', async () => {
  const { api } = await openVisitors(createVisitor());
  await pressControl('Reject Bola Ajayi');
  await enterText('Reason', '   ');

  await pressControl('Reject visit');

  expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  expect(api.getRequests('POST /visitors/{id}/reject')).toEqual([]);
});

test('a common reason is sent with the rejection', async () => {
  const { api } = await openVisitors(createVisitor());
  await pressControl('Reject Bola Ajayi');
  await pressControl('No valid ID', 'radio');

  await pressControl('Reject visit');

  expect(api.getBodies('POST /visitors/{id}/reject')).toEqual([
    { reason: 'No valid ID' },
  ]);
});

test('a failed rejection keeps the typed reason', async () => {
  const { api } = await openVisitors(createVisitor());
  api.refuseNext('POST /visitors/{id}/reject', 500);
  await pressControl('Reject Bola Ajayi');
  await enterText('Reason', 'Barred last month');

  await pressControl('Reject visit');

  expect(screen.getByDisplayValue('Barred last month')).toBeOnTheScreen();
});

test('a 409 shows who acted and refetches the list', async () => {
  const { api } = await openVisitors(createVisitor());
  const message = 'Tunde Bello has already rejected Bola Ajayi.';
  api.refuseNext('POST /visitors/{id}/approve', 409, { message });
  api.records.visitors = [];

  await pressControl('Approve Bola Ajayi');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('No requests waiting')).toBeOnTheScreen();
});

test('checking in a visitor expected on another day asks first', async () => {
  const { api } = await openVisitors(
    createVisitor({ expectedAt: '2026-03-13T09:00:00Z', status: 'approved' }),
  );
  await pressControl('Approved 1', 'tab');

  await pressControl('Check in Bola Ajayi');

  expect(screen.getByText(/aren't expected today/)).toBeOnTheScreen();
  expect(api.getRequests('POST /visitors/{id}/check-in')).toEqual([]);
});

test('a visitor:update event refetches the list', async () => {
  const app = await openVisitors();
  const visitor = createVisitor();
  app.api.records.visitors = [visitor];

  await app.emitEvent({ type: 'visitor:update', visitorId: visitor.id });

  expect(screen.getByText('Bola Ajayi')).toBeOnTheScreen();
});

test('search finds a visitor of another tab', async () => {
  await openVisitors(
    createVisitor(),
    createVisitor({ name: 'Rita Etim', status: 'checked_out' }),
  );

  await enterSearch('Rita');

  expect(screen.getByText('Rita Etim')).toBeOnTheScreen();
  expect(screen.queryByText('Bola Ajayi')).not.toBeOnTheScreen();
});

test("a supervisor's current site is the first chip", async () => {
  const sites = [createSite({ id: 'site-0', name: 'Annex' }), createSite()];
  const app = await renderApp({ records: { sites }, role: 'supervisor' });

  await app.navigate('Visitors');

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(SITE_NAME);
});

test('the history names its site', async () => {
  await openVisitors();

  await pressControl('History');

  expect(screen.getByRole('heading', { name: SITE_NAME })).toBeOnTheScreen();
});

test("a refused visitor's page hides the listed details and says who can see them", async () => {
  const { api } = await openVisitors(createVisitor());
  api.refuseAll('GET /visitors/{id}', 404);

  await pressControl(/^Bola Ajayi/);

  expect(screen.getByText(/Only the security team/)).toBeOnTheScreen();
  expect(screen.queryByText('Host')).toBeNull();
});

describe('offline', () => {
  test('actions are disabled, with the reason', async () => {
    const app = await openVisitors(createVisitor());

    await app.setOffline(true);

    expect(
      screen.getByRole('button', { name: 'Approve Bola Ajayi' }),
    ).toBeDisabled();
    expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();
  });

  test('search reads the cached tabs', async () => {
    const app = await openVisitors(
      createVisitor(),
      createVisitor({ name: 'Rita Etim', status: 'checked_in' }),
    );
    await app.setOffline(true);

    await enterSearch('rita');

    expect(screen.getByText('Rita Etim')).toBeOnTheScreen();
    expect(screen.queryByText('Bola Ajayi')).not.toBeOnTheScreen();
  });

  test('a visitor who was never opened is readable', async () => {
    const app = await openVisitors(createVisitor({ phone: '0801 555 0177' }));
    await app.setOffline(true);

    await pressControl(/^Bola Ajayi/);

    expect(screen.getByText('0801 555 0177')).toBeOnTheScreen();
  });
});
