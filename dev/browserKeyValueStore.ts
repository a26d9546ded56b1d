import { FakeKeyValueStore } from '@test/fakes/fakeKeyValueStore'

/** A fake store whose values are mirrored in the tab's session storage, so that a reload acts as a restart. */
export class BrowserKeyValueStore extends FakeKeyValueStore {
  constructor() {
    super({ ...window.sessionStorage })
  }

  override async set(key: string, value: string): Promise<void> {
    await super.set(key, value)
    window.sessionStorage.setItem(key, value)
  }

  override async remove(key: string): Promise<void> {
    await super.remove(key)
    window.sessionStorage.removeItem(key)
  }
}
