import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import { createRuntime } from '@/runtime/createRuntime';

import { createPreviewDevice } from './createPreviewDevice';

// react-native-web always reports a font scale of 1. The large-text screenshots set another.
Dimensions.get('window').fontScale = Number(
  import.meta.env.VITE_FONT_SCALE ?? 1,
);

const device = createPreviewDevice();
window.device = device;
window.configureDevice?.(device);

const runtime = createRuntime({ device });
void runtime.start();

createRoot(document.getElementById('root') as HTMLElement).render(
  <App runtime={runtime} />,
);
