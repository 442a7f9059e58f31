import { useOverlayController, type ToastOptions } from './OverlayContext';

export function useToast(): (toast: ToastOptions) => void {
  return useOverlayController().displayToast;
}
