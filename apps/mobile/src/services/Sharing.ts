export interface SharedFile {
  /** With its extension, and without path separators. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Sharing {
  /** Opens the share sheet. Resolves to false if the walker dismissed it, which only iOS reports. */
  shareText(text: string): Promise<boolean>;
  /** Opens the share sheet. No platform reports whether the file was sent. */
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
}
