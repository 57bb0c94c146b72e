export const FOCUS_ACCESS_STATUSES = [
  'granted',
  'denied',
  'notDetermined',
  'unsupported',
] as const;

/** iOS requires `screenTime`. Android requires the others, `exactAlarm` only from API 31. */
export const FOCUS_GRANTS = [
  'screenTime',
  'usageAccess',
  'overlay',
  'exactAlarm',
] as const;

export type FocusGrant = (typeof FOCUS_GRANTS)[number];

/** What the operating system reports. */
export interface SystemAccess {
  status: (typeof FOCUS_ACCESS_STATUSES)[number];
  requiredGrants: readonly FocusGrant[];
  missingGrants: readonly FocusGrant[];
}

export interface FocusAccess extends SystemAccess {
  /** True when Screen Time access was lost after the last selection, which voids its tokens. */
  isSelectionRevoked: boolean;
}

export function getAccessPlatform(access: SystemAccess): 'ios' | 'android' {
  return access.requiredGrants.includes('screenTime') ? 'ios' : 'android';
}
