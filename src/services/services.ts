import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { Db } from '../db/db';
import type { Day } from '../modules/dates/day';
import type { DeviceLocale } from '../modules/locale/deviceLocale';
import type { Appearance } from '../modules/settings/settings';

export type DatabaseService = {
  /** Returns the connection. It is safe to call again, after a success or a failure. */
  open(): Promise<Db>;
  /** Closes the connection and renames the file, so that the next `open` creates an empty one. */
  quarantine(): Promise<void>;
  /** Deletes every file that `quarantine` has kept. */
  deleteQuarantinedFiles(): Promise<void>;
};

export type Clock = {
  /** Returns the current instant as an ISO 8601 UTC string. */
  getTimestamp(): string;
  /** Returns the current date in the device's current time zone. */
  getToday(): Day;
};

export type ExportFile = {
  /** ASCII, without spaces, with an extension. */
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
};

export type FileService = {
  /** Writes `file` to the export cache and returns its URI. */
  writeExport(file: ExportFile): Promise<string>;
  /** Opens the system share sheet. Resolves on cancel too, and may never settle. */
  openShareSheet(uri: string, mimeType: string): Promise<void>;
  /** Empties the export cache. Never rejects. */
  clearExports(): Promise<void>;
};

export type PickedFile = {
  name: string;
  /** Null when the file provider does not report it. */
  byteCount: number | null;
  /** Decodes the file as UTF-8. Invalid bytes become U+FFFD, and a byte-order mark may remain. */
  readText(): Promise<string>;
};

export type FilePicker = {
  /** Resolves with null when the user cancels. */
  pickFile(fileType: 'csv' | 'json'): Promise<PickedFile | null>;
};

export type ViewCapture = {
  /** Renders `view` as a base64 PNG of exactly `pixelSize`. */
  capturePng(view: View, pixelSize: { width: number; height: number }): Promise<string>;
};

export type DateRequest = { value: Day; maximumDay?: Day };

export type InlineDatePickerProps = DateRequest & {
  onChange(day: Day): void;
  colorScheme: 'light' | 'dark';
  accentColor: string;
};

/** Android opens a system dialog. iOS supplies a control, which the app puts in a sheet. */
export type DatePicker =
  | { kind: 'dialog'; pickDay(request: DateRequest): Promise<Day | null> }
  | { kind: 'inline'; Control: ComponentType<InlineDatePickerProps> };

/** Everything that touches the device. The entry point passes it to `<App>`. */
export type Services = {
  database: DatabaseService;
  clock: Clock;
  createId(): string;
  locale: DeviceLocale;
  haptics: { playImpact(): void };
  files: FileService;
  filePicker: FilePicker;
  viewCapture: ViewCapture;
  datePicker: DatePicker;
  /** Applies `appearance` to system views, such as the share sheet and the date dialog. */
  setSystemAppearance(appearance: Appearance): void;
  /** Receives errors that the app has handled, for the developer's log. */
  logError(error: unknown): void;
};
