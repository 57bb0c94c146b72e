export {
  FOCUS_ACCESS_STATUSES,
  FOCUS_GRANTS,
  getAccessPlatform,
  type FocusAccess,
  type FocusGrant,
  type SystemAccess,
} from './access';
export {
  hasZeroLengthWindow,
  MAX_FOCUS_MARGIN_MINUTES,
  type FocusConfig,
} from './focusConfig';
export {
  getFocusState,
  type ActiveFocus,
  type FocusOffReason,
  type FocusState,
} from './focusState';
export {
  buildFocusWindows,
  getDaySpan,
  listFocusWindows,
  type FocusInterval,
  type FocusWindow,
} from './windows';
