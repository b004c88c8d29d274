export interface Sharing {
  copyText(text: string): void;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
