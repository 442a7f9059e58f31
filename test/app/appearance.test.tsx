import { setThemePreference } from '@/store/slices/preferences';

import { flushUpdates } from '../support/clock';
import { renderApp } from '../support/renderApp';

test("the system's dialogs follow the chosen theme", async () => {
  const { device, store } = await renderApp();
  expect(device.appearance.colorScheme).toBe('dark');

  await flushUpdates(() => store.dispatch(setThemePreference('light')));

  expect(device.appearance.colorScheme).toBe('light');
});
