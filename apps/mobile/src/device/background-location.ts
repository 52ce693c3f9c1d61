/** Text of the permanent notification that Android shows for a foreground service. */
export interface ServiceNotification {
  title: string;
  body: string;
}

/** Location updates that continue with the screen off. Fixes arrive at `Services.handleBackgroundFixes`. */
export interface BackgroundLocation {
  /** False in Expo Go. */
  isAvailable: () => Promise<boolean>;
  /** Android rejects this call unless the app is in the foreground. */
  start: (notification: ServiceNotification) => Promise<void>;
  stop: () => Promise<void>;
}
