/** The app's private files, by name. */
export interface FileStore {
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  readFile(name: string): Promise<Uint8Array<ArrayBuffer>>;
  /** A URI that an image view can load, or null when the file does not exist. */
  findFileUri(name: string): Promise<string | null>;
  /** Does nothing when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  /** Also deletes the temporary files that pickers and sharing leave in the cache directory. */
  deleteAllFiles(): Promise<void>;
}
