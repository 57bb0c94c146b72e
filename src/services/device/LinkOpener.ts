export interface LinkOpener {
  /** Rejects when no app can open `url`. */
  openURL(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}
