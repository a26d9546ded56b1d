import { openSettings } from 'expo-linking'
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition'
import { Platform } from 'react-native'
import type { MicrophonePermission, RecognitionOutcome, RecognitionRequest, Recognizer } from '../recognizer'
import type { Logger } from '../services'
import { startRecognitionSession, type RecognitionSession, type SessionOutcome } from './recognitionSession'

const LOCALE = 'it-IT'
const MAX_ALTERNATIVE_COUNT = 5

type PermissionResponse = Awaited<ReturnType<typeof ExpoSpeechRecognitionModule.getPermissionsAsync>>

export function createDeviceRecognizer(logger: Logger): Recognizer {
  let session: RecognitionSession | undefined
  // iOS ignores the option where it is unsupported. Its availability checks test the phone's language, not Italian.
  let isOnDeviceEnabled = Platform.OS === 'ios'

  if (Platform.OS === 'android') {
    // The query has no timeout, so `listen` does not wait for it.
    void isItalianModelInstalled().then((isInstalled) => (isOnDeviceEnabled = isInstalled))
  }

  if (Platform.OS === 'ios') {
    setPlaybackCategory(logger)
    ExpoSpeechRecognitionModule.addListener('end', () => setPlaybackCategory(logger))
    // The native `start` is asynchronous. An earlier `stop` or `abort` does not cancel it, and the microphone stays on.
    ExpoSpeechRecognitionModule.addListener('start', () => {
      if (!session?.isRunning()) ExpoSpeechRecognitionModule.abort()
    })
  }

  async function resolvePermission(response: Promise<PermissionResponse>): Promise<MicrophonePermission> {
    try {
      return convertPermission(await response)
    } catch (error) {
      logger.logError('The microphone permission call failed', error)
      return 'undetermined'
    }
  }

  function getPermission(): Promise<MicrophonePermission> {
    return resolvePermission(ExpoSpeechRecognitionModule.getPermissionsAsync())
  }

  async function requestPermission(): Promise<MicrophonePermission> {
    // On Android a request can pause the activity even when it shows no prompt, which the app sees as `background`.
    if ((await getPermission()) === 'granted') return 'granted'
    return resolvePermission(ExpoSpeechRecognitionModule.requestPermissionsAsync())
  }

  function runSession({ contextualWords, onInterim }: RecognitionRequest): Promise<SessionOutcome> {
    session?.abort()
    session = startRecognitionSession({
      options: {
        lang: LOCALE,
        interimResults: true,
        // Without `continuous` iOS stops after 3 s, even before the first word. Android detects the end of speech.
        continuous: Platform.OS === 'ios',
        maxAlternatives: MAX_ALTERNATIVE_COUNT,
        contextualStrings: [...contextualWords],
        requiresOnDeviceRecognition: isOnDeviceEnabled,
      },
      previousRelease: session?.release ?? Promise.resolve(),
      onInterim,
      logger,
    })
    return session.outcome
  }

  async function listenWithRetry(request: RecognitionRequest): Promise<RecognitionOutcome> {
    const outcome = await runSession(request)

    if (outcome.type === 'modelMissing') {
      if (!isOnDeviceEnabled) return { type: 'unavailable' }
      // A phone can support on-device Italian without having its model, and then only the network service works.
      isOnDeviceEnabled = false
      return listenWithRetry(request)
    }
    // iOS also reports `not-allowed` when it cannot create the recognizer.
    if (outcome.type === 'denied' && (await getPermission()) === 'granted') return { type: 'unavailable' }
    return outcome
  }

  return {
    getPermission,
    requestPermission,
    openPermissionSettings: () =>
      openSettings().catch((error: unknown) => logger.logError('Opening the app settings failed', error)),
    listen: listenWithRetry,
    stop: () => session?.stop(),
    abort: () => session?.abort(),
  }
}

function convertPermission({ granted, restricted, status, canAskAgain }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted'
  if (restricted) return 'restricted'
  if (status === 'undetermined') return 'undetermined'
  return canAskAgain ? 'denied' : 'blocked'
}

function isItalianModelInstalled(): Promise<boolean> {
  return ExpoSpeechRecognitionModule.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(LOCALE),
    () => false,
  )
}

/**
 * The silent switch mutes speech in iOS's default audio category. Recognition switches to `playAndRecord` in the
 * `measurement` mode, where speech is quiet, and the library never switches back.
 */
function setPlaybackCategory(logger: Logger): void {
  try {
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'playback',
      categoryOptions: ['mixWithOthers'],
      mode: 'default',
    })
  } catch (error) {
    logger.logError('Setting the audio session category to playback failed', error)
  }
}
