import type { KeyValueStore } from '@/services/keyValueStore'

type StorageOperation = { readonly type: 'get' | 'set' | 'remove'; readonly key: string }

/** `reject` throws without touching the data. `hang` never settles, like a process that was killed. */
type StorageFault = 'reject' | 'hang'

export class FakeKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>
  readonly operations: StorageOperation[] = []
  getFault: (operation: StorageOperation) => StorageFault | undefined = () => undefined

  constructor(initialValues: Readonly<Record<string, string>> = {}) {
    this.values = new Map(Object.entries(initialValues))
  }

  /** Rejects the next `failureCount` operations of `type`, on `key` or on any key. */
  failNext(type: StorageOperation['type'], failureCount: number, key?: string): void {
    let remainingCount = failureCount
    this.getFault = (operation) => {
      const isMatch = operation.type === type && (key === undefined || operation.key === key)
      return isMatch && remainingCount-- > 0 ? 'reject' : undefined
    }
  }

  async get(key: string): Promise<string | null> {
    await this.beginOperation({ type: 'get', key })
    return this.values.get(key) ?? null
  }

  async set(key: string, value: string): Promise<void> {
    await this.beginOperation({ type: 'set', key })
    this.values.set(key, value)
  }

  async remove(key: string): Promise<void> {
    await this.beginOperation({ type: 'remove', key })
    this.values.delete(key)
  }

  private async beginOperation(operation: StorageOperation): Promise<void> {
    this.operations.push(operation)
    const fault = this.getFault(operation)
    if (fault === 'reject') throw new Error(`Scripted failure of ${operation.type}("${operation.key}")`)
    if (fault === 'hang') await new Promise(() => {})
  }
}
