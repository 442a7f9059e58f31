import { createContext, useContext } from 'react';

import type { Device } from '@/device';
import type { Runtime } from '@/runtime/createRuntime';

export const AppRuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires an AppRuntimeContext provider');
  }
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}
