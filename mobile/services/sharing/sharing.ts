/** Each method opens the system share sheet. `fileName` includes the extension. */
export interface Sharing {
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
  /** Shares `text` as a UTF-8 file. */
  shareTextFile(file: { text: string; fileName: string; mimeType: string }): Promise<void>;
}
