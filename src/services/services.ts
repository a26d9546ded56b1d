import type { FileExchange } from './fileExchange'
import type { Haptics } from './haptics'
import type { KeyValueStore } from './keyValueStore'
import type { Mailer } from './mailer'
import type { Recognizer } from './recognizer'
import type { Speaker } from './speaker'

export type Clock = { getCurrentTime(): Date }

export type Logger = { logError(message: string, cause?: unknown): void }

/** Everything that the app needs from the device. An entry point passes one implementation to `registerApp`. */
export type Services = {
  readonly keyValueStore: KeyValueStore
  readonly speaker: Speaker
  readonly recognizer: Recognizer
  readonly mailer: Mailer
  readonly haptics: Haptics
  readonly fileExchange: FileExchange
  readonly clock: Clock
  readonly logger: Logger
}
