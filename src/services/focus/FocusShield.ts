export interface FocusShield {
  /** Lifts the shield and deletes the stored plan. */
  clear(): Promise<void>;
}
