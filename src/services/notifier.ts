/** The app's half of push. Sending is the server's half. */
export interface Notifier {
  /** Asks to show notifications, and makes this device reachable as the person with this user id. */
  register(personId: string): Promise<void>;
}
