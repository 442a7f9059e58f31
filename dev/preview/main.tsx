import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { createRuntime } from '@/runtime/createRuntime';

import { createPreviewDevice } from './createPreviewDevice';

const device = createPreviewDevice();
window.device = device;
window.configureDevice?.(device);

const runtime = createRuntime({ device });
void runtime.start();

createRoot(document.getElementById('root') as HTMLElement).render(
  <App runtime={runtime} />,
);
