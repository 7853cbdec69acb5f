export interface SettingsStorage {
  /** Resolves with null when nothing has been written. */
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
}
