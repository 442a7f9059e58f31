import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactNode } from 'react';

import type { Tone } from '@/assets/theme';

export interface ConfirmOptions {
  /** Null leaves a single button. */
  cancelLabel?: string | null;
  confirmLabel: string;
  /** Listed under the message. */
  details?: readonly string[];
  icon?: LucideIcon;
  isTitleLarge?: boolean;
  message: string;
  title: string;
  tone?: Tone;
}

export interface ToastOptions {
  message: string;
  tone?: Tone;
}

export interface OverlayController {
  displayToast: (toast: ToastOptions) => void;
  removeLayer: (id: string) => void;
  /** Adds the layer on top, or updates it at its current index. */
  setLayer: (id: string, content: ReactNode) => void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

export function useOverlayController(): OverlayController {
  const controller = useContext(OverlayContext);
  if (!controller) {
    throw new Error(
      'useOverlayController requires an OverlayProvider ancestor.',
    );
  }
  return controller;
}

export const OverlayOpenContext = createContext(false);

/** True while a sheet, dialog or full-screen layer is displayed. */
export function useIsOverlayOpen(): boolean {
  return useContext(OverlayOpenContext);
}
