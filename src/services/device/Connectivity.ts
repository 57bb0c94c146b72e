export interface Connectivity {
  /** False only when the phone is known to have no network. */
  isConnected(): Promise<boolean>;
}
