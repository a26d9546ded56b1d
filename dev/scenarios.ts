import { serializeBackup } from '@/stores/storage/backupFile'
import type { FakeServices } from '@test/fakes/createFakeServices'
import { LEARNERS } from './learners'

/** Each scenario scripts the fakes. The key is the value of the `scenario` URL parameter. */
export const SCENARIOS: Record<string, (services: FakeServices) => void> = {
  'no-voice': ({ speaker }) => {
    speaker.isVoiceInstalled = false
  },
  'endless-speech': ({ speaker }) => {
    speaker.durationMs = null
  },
  'microphone-denied': ({ recognizer }) => {
    recognizer.promptResponse = 'blocked'
  },
  'microphone-restricted': ({ recognizer }) => {
    recognizer.permission = 'restricted'
  },
  'recognition-unavailable': ({ recognizer }) => {
    recognizer.onListen = () => recognizer.finish({ type: 'unavailable' })
  },
  'recognition-silence': ({ recognizer }) => {
    recognizer.onListen = () => recognizer.finish({ type: 'silence' })
  },
  'no-mail-app': ({ mailer }) => {
    mailer.outcome = 'copied'
  },
  'mail-failure': ({ mailer }) => {
    mailer.outcome = 'failed'
  },
  'full-disk': ({ keyValueStore }) => {
    keyValueStore.failNext('set', Infinity)
  },
  'valid-backup': ({ fileExchange, clock }) => {
    const exportedAt = clock.getCurrentTime()
    fileExchange.pickedText = serializeBackup({ exportedAt, progress: LEARNERS.active(exportedAt) })
  },
  'wrong-backup': ({ fileExchange }) => {
    fileExchange.pickedText = 'Список покупок'
  },
  'render-error': ({ clock }) => {
    clock.currentTime = new Date(NaN)
  },
}
