export interface System {
  /** This app's page in the system's settings. `AppState` turns "active" on the way back. */
  openSettings(): Promise<void>;
  /** Shows a web page in a browser. */
  openUrl(url: string): Promise<void>;
  /** Offers a link to the share sheet. Backing out is no error. */
  share(url: string): Promise<void>;
  copy(text: string): Promise<void>;
  /** The room left for the app's files. */
  freeBytes(): Promise<number>;
}
