/** `undetermined`: the system would still show its question. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** A reminder as the system shows it. */
export interface ReminderMessage {
  id: string;
  receiptId: string;
  fireAt: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  /** Replaces any message with the same id. */
  schedule(reminder: ReminderMessage): Promise<'scheduled' | 'denied'>;
  cancel(id: string): Promise<void>;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** The messages that the system holds and has not shown yet. */
  pending(): Promise<ReminderMessage[]>;
  /** Lets messages show while the app is open, and reports taps on them. Returns the function that stops it. */
  listen(onOpen: (receiptId: string) => void): () => void;
  /** Missing where the app cannot lead the user to the permission. */
  openSettings?: () => Promise<void>;
}
