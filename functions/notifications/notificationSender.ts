/** The server's side of the `Notifier` port. Device tokens are in `users/{userId}/pushTokens`. */
export interface NotificationSender {
  /** `route` is the app route that opens when the user taps the notification. */
  send(userId: string, title: string, body: string, route: string): Promise<void>;
}
