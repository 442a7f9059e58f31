import { useRuntime } from '@/hooks/app/useRuntime';

import { useCovertGesture } from './useCovertGesture';

/** Returns the header title's tap handler. */
export function useCovertDuress(): () => void {
  const { alerts } = useRuntime();
  return useCovertGesture(() => alerts.raiseAlert('duress'));
}
