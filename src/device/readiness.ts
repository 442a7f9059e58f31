export type ReadinessCheckId =
  | 'alertChannel'
  | 'batteryOptimisation'
  | 'doNotDisturb'
  | 'fullScreenIntent'
  | 'notifications';

export interface ReadinessCheck {
  id: ReadinessCheckId;
  isPassing: boolean;
}

/** The system settings that decide whether an alert reaches the user. */
export interface Readiness {
  /** Prompts for the permission, or opens the settings page that fixes `id`. */
  fixCheck(id: ReadinessCheckId): Promise<void>;
  /** Returns only the checks that apply to this platform. Never prompts. */
  getChecks(): Promise<ReadinessCheck[]>;
}
