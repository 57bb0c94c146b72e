export const FAST_REMINDER_KINDS = ['suhoor', 'iftar'] as const;
export const MAX_FAST_REMINDER_OFFSET_MINUTES = 120;

export interface FastReminderSetting {
  kind: (typeof FAST_REMINDER_KINDS)[number];
  enabled: boolean;
  /** Minutes before Fajr for suhoor, and before Maghrib for iftar. */
  offsetMin: number;
}

export type FastReminderKind = FastReminderSetting['kind'];

/** The prayer from which each reminder's offset is counted. */
export const FAST_REMINDER_PRAYERS = {
  suhoor: 'fajr',
  iftar: 'maghrib',
} as const;

const DEFAULT_OFFSET_MINUTES = {suhoor: 45, iftar: 0};

/** The saved setting for `kind` if there is one, else its default, which is off. */
export function resolveFastReminder(
  kind: FastReminderKind,
  settings: readonly FastReminderSetting[],
): FastReminderSetting {
  return (
    settings.find(setting => setting.kind === kind) ?? {
      kind,
      enabled: false,
      offsetMin: DEFAULT_OFFSET_MINUTES[kind],
    }
  );
}
