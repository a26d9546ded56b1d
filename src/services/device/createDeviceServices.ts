import type { Logger, Services } from '../services'
import { createDeviceFileExchange } from './deviceFileExchange'
import { createDeviceHaptics } from './deviceHaptics'
import { createDeviceKeyValueStore } from './deviceKeyValueStore'
import { createDeviceMailer } from './deviceMailer'
import { createDeviceRecognizer } from './deviceRecognizer'
import { createDeviceSpeaker } from './deviceSpeaker'

export function createDeviceServices(): Services {
  const logger: Logger = { logError: console.error }

  return {
    keyValueStore: createDeviceKeyValueStore(),
    speaker: createDeviceSpeaker(logger),
    recognizer: createDeviceRecognizer(logger),
    mailer: createDeviceMailer(process.env.EXPO_PUBLIC_FEEDBACK_EMAIL),
    haptics: createDeviceHaptics(),
    fileExchange: createDeviceFileExchange(),
    clock: { getCurrentTime: () => new Date() },
    logger,
  }
}
