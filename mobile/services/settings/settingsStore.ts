import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../storage/keyValueStorage';

/** A device setting. `key` is permanent, and `Value` must survive JSON serialization. */
export interface Setting<Value> {
  key: string;
  defaultValue: Value;
}

const STORAGE_KEY = 'settings';

/** Holds all device settings in memory, so that reads are synchronous. */
export class SettingsStore {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly storage: KeyValueStorage,
    private values: Record<string, unknown>,
  ) {}

  getValue<Value>({ key, defaultValue }: Setting<Value>): Value {
    return key in this.values ? (this.values[key] as Value) : defaultValue;
  }

  /** `value` is readable at once; the promise settles when it is stored. */
  setValue<Value>({ key }: Setting<Value>, value: Value): Promise<void> {
    this.values = { ...this.values, [key]: value };
    this.listeners.forEach((listener) => listener());
    return this.mutex.runExclusive(() =>
      this.storage.setItem(STORAGE_KEY, JSON.stringify(this.values)),
    );
  }

  /** Returns the unsubscribe function. */
  readonly subscribeToChanges = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export async function openSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  return new SettingsStore(storage, JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}'));
}
