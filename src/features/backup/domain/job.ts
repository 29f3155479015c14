export class Cancelled extends Error {}

/** Called between the steps of a backup or a restore, with the files done so far. Throws `Cancelled` to end it. */
export type Report = (done: number, total: number) => void;

export interface BackupSummary {
  receipts: number;
  /** Files that are lost or damaged on this device, and entries that are invalid. */
  leftOut: number;
}

export interface RestoreSummary {
  /** Receipts that are new here, or were brought up to date. */
  receipts: number;
  files: number;
  /** Files of the backup that do not match their hash. */
  damaged: number;
  /** Receipts that stay deleted, because that happened after the backup. */
  deletedSince: number;
}
