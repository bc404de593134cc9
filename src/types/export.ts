/** The most rows that Excel and LibreOffice Calc load. */
export const SPREADSHEET_ROW_LIMIT = 1_048_576;

export interface ExportRequest {
  /** Any text, such as a log's name. It is made safe for a file name. */
  title: string;
  /** The file name has this time, in the local time zone. */
  timeMs: number;
  isSimulated: boolean;
  format: 'csv' | 'png' | 'pdf';
  /** An estimate, for the storage check. */
  byteLength: number;
}

export interface ExportedFile {
  name: string;
  path: string;
  mimeType: string;
}
