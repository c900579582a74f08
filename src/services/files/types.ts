export type PickFileResult =
  | { status: 'picked'; name: string; bytes: Uint8Array }
  | { status: 'tooLarge'; name: string }
  | { status: 'cancelled' };

export interface FileService {
  /** Opens the system picker. A file above `maxByteCount` is not read. Rejects when reading fails. */
  pickFile(maxByteCount: number): Promise<PickFileResult>;
  /** Offers `json` as a file named `name` through the system share sheet. */
  shareJsonFile(name: string, json: string): Promise<void>;
  /** Deletes the copy that `shareJsonFile` leaves in the app's cache. */
  deleteSharedFiles(): Promise<void>;
}
