import { createContext, type ReactNode } from 'react';

export interface ScreenChrome {
  /** Shown under every header. */
  banner?: ReactNode;
  /** False while signed out, so that bottom actions use the full width. Defaults to true. */
  hasSosButton?: boolean;
  /** Receives taps on the header title, which gives no feedback. */
  onTitlePress?: () => void;
}

export const ScreenChromeContext = createContext<ScreenChrome>({});
