export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes the whole file as UTF-8. */
  readText(): Promise<string>;
  /** Reads at most `byteCount` bytes from `offset`, without loading the rest of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the app's temporary copy. */
  dispose(): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Written in order, as UTF-8. */
  textChunks: AsyncIterable<string> | Iterable<string>;
}

export interface FileAccess {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Decodes UTF-8 natively; a JavaScript decoder takes about 5 s per 10 MB on Hermes. */
  decodeText(bytes: Uint8Array): Promise<string>;
  /** Opens the share sheet (iOS) or the save dialog (Android), and leaves no temporary copy. */
  shareFile(file: OutgoingFile): Promise<'shared' | 'cancelled'>;
}
