import { screen } from '@testing-library/react-native';

import { createUser } from '../../factories/accounts';
import { createIncident } from '../../factories/incidents';
import { SITE_ID, SITE_NAME } from '../../factories/sites';
import { advanceTime } from '../../support/clock';
import {
  enterText,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../support/renderApp';
import { queryButton } from './support';

async function renderList(role: 'officer' | 'supervisor' = 'supervisor') {
  const app = await renderApp({
    records: { incidents: [createIncident()] },
    role,
  });
  await app.navigate('Incidents');
  return app;
}

function getLastQuery({ api }: RenderedApp) {
  return api.getRequests('GET /incidents').at(-1)?.query;
}

function renderInvestigations(incidentCount: number) {
  const user = createUser();
  const incidents = Array.from({ length: incidentCount }, () =>
    createIncident({ assigneeId: user.id, status: 'assigned' }),
  );
  return renderApp({ records: { incidents }, user });
}

describe('the list', () => {
  test('an officer has no All tab', async () => {
    await renderList('officer');

    expect(screen.queryByRole('tab', { name: 'All' })).toBeNull();
  });

  test('the tab, filters and search reach the server together', async () => {
    const app = await renderList();

    await pressControl('All', 'tab');
    await pressControl(/^Status,/);
    await pressControl('Escalated', 'radio');
    await pressControl(/^Severity,/);
    await pressControl('Critical', 'radio');
    await pressControl(/^Site,/);
    await pressControl(SITE_NAME, 'radio');
    await enterText('Search incidents', ' cable ');
    await advanceTime(300);

    expect(getLastQuery(app)).toMatchObject({
      scope: 'all',
      search: 'cable',
      severity: 'critical',
      siteId: SITE_ID,
      status: 'escalated',
    });
  });

  test('Clear filters keeps the tab', async () => {
    const app = await renderList();
    await pressControl(/^Severity,/);
    await pressControl('Critical', 'radio');
    await pressControl('Assigned to me', 'tab');

    await pressControl('Clear filters');

    expect(getLastQuery(app)).toEqual({ cursor: null, scope: 'assigned' });
  });

  test('an empty list offers no search', async () => {
    await renderList();

    await pressControl('Assigned to me', 'tab');

    expect(screen.queryByLabelText('Search incidents')).toBeNull();
  });

  test('a pushed update refreshes it', async () => {
    const app = await renderList();
    await pressControl('All', 'tab');
    const incident = createIncident({ category: 'fire' });
    app.api.records.incidents.push(incident);

    await app.emitEvent({ incidentId: incident.id, type: 'incident:update' });

    expect(queryButton(/^Fire/)).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('has no row without an investigation', async () => {
    await renderInvestigations(0);

    expect(queryButton(/open investigation/)).toBeNull();
  });

  test('opens the only investigation', async () => {
    await renderInvestigations(1);

    await pressControl(/^1 open investigation,/);

    expect(screen.getByRole('heading', { name: 'Incident' })).toBeOnTheScreen();
  });

  test('opens the list of several', async () => {
    await renderInvestigations(2);

    await pressControl(/^2 open investigations/);

    expect(screen.getByRole('tab', { name: 'Assigned to me' })).toBeSelected();
    expect(queryButton('Status, Not closed')).toBeOnTheScreen();
  });
});
