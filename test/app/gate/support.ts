import {
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../support/renderApp';
import type { StartOptions } from '../../support/startRuntime';

export async function openGate(options?: StartOptions): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.navigate('Gate');
  return app;
}

export async function scanPlate(
  app: RenderedApp,
  plateText: string,
): Promise<void> {
  app.device.camera.plateText = plateText;
  await pressControl('Scan plate');
}

export function getSentEvents({ api }: RenderedApp) {
  return api.getBodies('POST /gate-events');
}
