import type { Coordinates } from './location';

export interface SignInWebViewProps {
  onError: () => void;
  /** Receives the full URL once navigation reaches `redirectUri`. */
  onRedirect: (url: string) => void;
  redirectUri: string;
  url: string;
}

export interface MapMarker extends Coordinates {
  color: string;
  id: string;
  /** Drawn inside the marker. A marker without initials is drawn as a dot. */
  initials?: string;
  label: string;
}

/** Fills its parent and fits every marker. */
export interface MapViewProps {
  isDark: boolean;
  markers: MapMarker[];
  /** Called when no Maps key is configured or the tiles fail to load. */
  onTilesUnavailable: () => void;
}

export type DateTimeMode = 'date' | 'datetime' | 'time';

/**
 * On Android, a dialog that opens on mount and reports once. On iOS, an inline
 * wheel that reports every change.
 */
export interface DateTimePickerProps {
  isDark: boolean;
  maximum?: Date;
  minimum?: Date;
  mode: DateTimeMode;
  onChange: (value: Date) => void;
  onDismiss: () => void;
  value: Date;
}
