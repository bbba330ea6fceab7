import type {ZodType} from 'zod';
import type {KeyValueStorage} from '../services/KeyValueStorage';

/** One stored value. Increase `version` when its format changes incompatibly. */
export interface StorageItem<Value> {
  key: string;
  version: number;
  schema: ZodType<Value>;
  /** Copies an unreadable value to `<key>:unreadable` before it can be overwritten. */
  keepsUnreadable?: boolean;
}

interface Write {
  value: unknown;
  completion: Promise<void>;
}

function parseItem<Value>(
  item: StorageItem<Value>,
  text: string,
): Value | null {
  try {
    const {version, value} = JSON.parse(text);
    return version === item.version ? item.schema.parse(value) : null;
  } catch {
    return null;
  }
}

/** Versioned, validated JSON values. Operations complete in the order of their calls. */
export class JsonStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private readonly lastWrites = new Map<string, Write>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Resolves to null for a missing, corrupt or outdated value. */
  read<Value>(item: StorageItem<Value>): Promise<Value | null> {
    return this.schedule(async () => {
      const text = await this.storage.getItem(item.key);
      if (text === null) {
        return null;
      }
      const value = parseItem(item, text);
      if (value === null && item.keepsUnreadable) {
        await this.storage.setItem(`${item.key}:unreadable`, text);
      }
      return value;
    });
  }

  /** Writing the same reference again returns the earlier write, unless that failed. */
  write<Value>(item: StorageItem<Value>, value: Value): Promise<void> {
    const lastWrite = this.lastWrites.get(item.key);
    if (lastWrite?.value === value) {
      return lastWrite.completion;
    }
    const text = JSON.stringify({version: item.version, value});
    const completion = this.schedule(() =>
      this.storage.setItem(item.key, text),
    );
    this.lastWrites.set(item.key, {value, completion});
    completion.catch(() => this.lastWrites.delete(item.key));
    return completion;
  }

  remove({key}: {key: string}): Promise<void> {
    this.lastWrites.delete(key);
    return this.schedule(() => this.storage.removeItem(key));
  }

  private schedule<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
