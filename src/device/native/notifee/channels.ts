/** The Android channels that NotificationChannels.kt creates. */
export const CHANNEL_IDS = {
  connection: 'connection',
  discreet: 'discreet',
  general: 'general',
  siren: 'siren',
} as const;

export const ANDROID_APPEARANCE = {
  color: '#4662DE',
  // The id `default` launches the app.
  pressAction: { id: 'default' },
  smallIcon: 'ic_notification',
};
