export interface FileSharer {
  /** Opens the share sheet for a file under the cache directory. Resolves when the user cancels, too. */
  shareFile(path: string, mimeType: string): Promise<void>;
}
