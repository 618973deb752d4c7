import type { ThemePreference } from './records';

export interface KeyValueStorage {
  /** Resolves to null when `key` is absent. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Sharing {
  /** Opens the system's share sheet. Resolves to false if the user dismisses it. */
  shareText(text: string): Promise<boolean>;
  /** Reports the link that opened the app, and each later one. Returns a function to unsubscribe. */
  subscribeToLinks(onLink: (link: string) => void): () => void;
}

/** What an entry point hands to `App`. */
export interface AppDependencies extends Sharing {
  storage: KeyValueStorage;
  getCurrentDate(): Date;
  generateId(): string;
  /** Returns a number in [0, 1). */
  generateRandom(): number;
  /** Applies the theme to the system's own views, such as the keyboard and the navigation bar. */
  setSystemTheme(preference: ThemePreference): void;
  hideLaunchScreen(): void;
}
