export type Unsubscribe = () => void;

export type PermissionStatus = 'blocked' | 'denied' | 'granted';

export interface BuildConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  platform: 'android' | 'ios';
  signInRedirectUri: string;
}

export interface Connectivity {
  /** A hint only: it can report offline while the server is reachable. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Lifecycle {
  hideSplash(): void;
  isForeground(): boolean;
  onChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Does nothing on iOS, where no app can cover the lock screen. */
export interface LockScreen {
  /** While `isVisible` is true, the app is usable without unlocking the phone. */
  setAppVisible(isVisible: boolean): void;
}

export interface SystemAppearance {
  /** Applies to the webview, the date picker and the system's dialogs. */
  setColorScheme(scheme: 'dark' | 'light' | 'system'): void;
}

export interface Haptics {
  trigger(pattern: 'error' | 'impact' | 'success'): void;
}

export interface Links {
  /** Resolves to false when the device cannot place calls. */
  dialNumber(phoneNumber: string): Promise<boolean>;
  /** Reports URLs of the app's scheme that open the running app. */
  onUrl(listener: (url: string) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  openBrowser(url: string): Promise<void>;
}

/** Keeps the process and its socket alive. Does nothing on iOS. */
export interface BackgroundService {
  /** Starts the service, or updates its service types when it is running. */
  start(options: { isSharingLocation: boolean }): Promise<void>;
  stop(): Promise<void>;
}

export type PermissionName = 'camera' | 'microphone';

export interface Permissions {
  /** Never prompts. Android reports `blocked` only from a request. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts only when the status is `denied`. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}
