export interface AppNotification {
  title: string;
  body: string;
  /** The app route that opens on a tap. */
  route: string;
}

/** The app's side of the push port. The functions hold the other side, `send`. */
export interface Notifier {
  /** Registers this device for the signed-in user and returns its push token. */
  register(): Promise<string>;
  /** Reports notifications that arrive while the app is open. Returns the function that unsubscribes. */
  subscribe(listener: (notification: AppNotification) => void): () => void;
}
