import type { HapticEffect, Haptics } from '@/services/haptics'
import type { Clock, Logger } from '@/services/services'
import { FakeFileExchange } from './fakeFileExchange'
import { FakeKeyValueStore } from './fakeKeyValueStore'
import { FakeMailer } from './fakeMailer'
import { FakeRecognizer } from './fakeRecognizer'
import { FakeSpeaker } from './fakeSpeaker'

class FakeHaptics implements Haptics {
  readonly effects: HapticEffect[] = []

  play(effect: HapticEffect): void {
    this.effects.push(effect)
  }
}

class FakeClock implements Clock {
  currentTime = new Date(2027, 0, 14, 12)

  getCurrentTime(): Date {
    return this.currentTime
  }
}

class FakeLogger implements Logger {
  readonly messages: string[] = []

  logError(message: string): void {
    this.messages.push(message)
  }
}

export function createFakeServices(storedValues: Readonly<Record<string, string>> = {}) {
  return {
    keyValueStore: new FakeKeyValueStore(storedValues),
    speaker: new FakeSpeaker(),
    recognizer: new FakeRecognizer(),
    mailer: new FakeMailer(),
    haptics: new FakeHaptics(),
    fileExchange: new FakeFileExchange(),
    clock: new FakeClock(),
    logger: new FakeLogger(),
  }
}

export type FakeServices = ReturnType<typeof createFakeServices>
