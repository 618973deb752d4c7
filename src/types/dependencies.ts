export interface KeyValueStorage {
  /** Resolves to null when `key` is absent. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  removeMany(keys: string[]): Promise<void>;
}

/** What an entry point hands to `App`. */
export interface AppDependencies {
  storage: KeyValueStorage;
  getCurrentDate(): Date;
  generateId(): string;
  /** Returns a number in [0, 1). */
  generateRandom(): number;
  hideLaunchScreen(): void;
}
