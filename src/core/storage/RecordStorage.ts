import { z } from 'zod';
import type { KeyValueStorage } from '../../services/KeyValueStorage';
import {
  createStorageProblemStore,
  type StorageProblem,
} from '../../store/storageProblemStore';
import type { RecordDefinition } from '../../types/RecordDefinition';
import { parseJson } from './parseJson';

const QUARANTINE_PREFIX = 'quarantine/';

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

/**
 * Versioned, validated records in the key-value storage. No method throws: a
 * failure is listed in `store`, which the app shows to the user.
 */
export class RecordStorage {
  readonly store = createStorageProblemStore();
  /** Keys whose stored value was neither read nor kept aside. Writing one would destroy it. */
  private readonly protectedKeys = new Set<string>();

  /** Key prefixes of collections that could not be listed. Their existing members are protected too. */
  private readonly unlistedPrefixes = new Set<string>();
  /** The members of such collections that this process created. */
  private readonly writtenKeys = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns null when the record is absent, damaged or unreadable. */
  read<Value>(definition: RecordDefinition<Value>, id?: string): Value | null {
    return this.readKey(definition, getKey(definition, id));
  }

  /** Returns the valid members of a collection, in no particular order. */
  readAll<Value>(definition: RecordDefinition<Value>): Value[] {
    return this.listIds(definition)
      .map(id => this.read(definition, id))
      .filter(value => value !== null);
  }

  /** Returns the ids of a collection's members, in no particular order. */
  listIds<Value>(definition: RecordDefinition<Value>): string[] {
    const prefix = getKey(definition, '');
    return this.listKeys(prefix).map(key => key.slice(prefix.length));
  }

  /** Returns false when the record was not saved. */
  write<Value>(
    definition: RecordDefinition<Value>,
    data: Value,
    id?: string,
  ): boolean {
    const key = getKey(definition, id);
    const text = JSON.stringify({ version: definition.version, data });
    return this.modifyKey(key, () => this.storage.setString(key, text));
  }

  /** Returns false when the record was not removed. */
  remove<Value>(definition: RecordDefinition<Value>, id?: string): boolean {
    const key = getKey(definition, id);
    return this.modifyKey(key, () => this.storage.removeKey(key));
  }

  dismissProblems(): void {
    this.store.setState({ problems: [] });
  }

  private listKeys(prefix: string): string[] {
    try {
      return this.storage.listKeys().filter(key => key.startsWith(prefix));
    } catch {
      this.unlistedPrefixes.add(prefix);
      this.reportProblem({ key: prefix, kind: 'unreadable' });
      return [];
    }
  }

  private readKey<Value>(
    definition: RecordDefinition<Value>,
    key: string,
  ): Value | null {
    try {
      const text = this.storage.getString(key);
      if (text === undefined) {
        return null;
      }
      const value = parseRecord(definition, text);
      if (value === null) {
        this.quarantineRecord(key, text);
      }
      return value;
    } catch {
      this.protectedKeys.add(key);
      this.reportProblem({ key, kind: 'unreadable' });
      return null;
    }
  }

  private quarantineRecord(key: string, text: string): void {
    let index = 0;
    while (
      this.storage.getString(`${QUARANTINE_PREFIX}${index}/${key}`) !==
      undefined
    ) {
      index++;
    }
    this.storage.setString(`${QUARANTINE_PREFIX}${index}/${key}`, text);
    this.storage.removeKey(key);
    this.reportProblem({ key, kind: 'damaged' });
  }

  private modifyKey(key: string, modify: () => void): boolean {
    try {
      if (!this.isProtected(key)) {
        modify();
        if (this.isUnlisted(key)) {
          this.writtenKeys.add(key);
        }
        return true;
      }
    } catch {
      // Reported below, like a write to a protected key.
    }
    this.reportProblem({ key, kind: 'unsaved' });
    return false;
  }

  private isUnlisted(key: string): boolean {
    return [...this.unlistedPrefixes].some(prefix => key.startsWith(prefix));
  }

  private isProtected(key: string): boolean {
    return (
      this.protectedKeys.has(key) ||
      (this.isUnlisted(key) &&
        !this.writtenKeys.has(key) &&
        this.storage.getString(key) !== undefined)
    );
  }

  private reportProblem(problem: StorageProblem): void {
    const { problems } = this.store.getState();
    if (
      !problems.some(
        ({ key, kind }) => key === problem.key && kind === problem.kind,
      )
    ) {
      this.store.setState({ problems: [...problems, problem] });
    }
  }
}

function getKey(definition: { name: string }, id: string | undefined): string {
  return id === undefined ? definition.name : `${definition.name}/${id}`;
}

function parseRecord<Value>(
  { version, schema }: RecordDefinition<Value>,
  text: string,
): Value | null {
  const envelope = parseJson(text, envelopeSchema);
  return envelope?.version === version
    ? (schema.safeParse(envelope.data).data ?? null)
    : null;
}
