import { screen } from '@testing-library/react-native';

import type { IncidentDetail } from '@/data/services/incidents';

import { createIncident } from '../../factories/incidents';
import {
  enterText,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../support/renderApp';
import type { StartOptions } from '../../support/startRuntime';

export const DESCRIPTION = 'The padlock on bay 4 was cut.';

export async function renderForm(options?: StartOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.navigate('NewIncident');
  return app;
}

export async function renderDetail(
  overrides: Partial<IncidentDetail> = {},
): Promise<RenderedApp> {
  const incident = createIncident(overrides);
  const app = await renderApp({ records: { incidents: [incident] } });
  await app.navigate('IncidentDetail', { incidentId: incident.id });
  return app;
}

export async function fillReport(): Promise<void> {
  await pressControl('Theft', 'radio');
  await pressControl('High', 'radio');
  await enterText('Description', DESCRIPTION);
}

export function queryButton(name: RegExp | string) {
  return screen.queryByRole('button', { name });
}
