export const FAST_REMINDER_KINDS = ['suhoor', 'iftar'] as const;
export const MAX_FAST_REMINDER_OFFSET_MINUTES = 120;

export interface FastReminderSetting {
  kind: (typeof FAST_REMINDER_KINDS)[number];
  enabled: boolean;
  /** Minutes before Fajr for suhoor, and before Maghrib for iftar. */
  offsetMin: number;
}
