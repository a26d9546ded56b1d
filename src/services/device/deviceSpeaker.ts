import { ActivityAction, startActivityAsync } from 'expo-intent-launcher'
import { openSettings } from 'expo-linking'
import * as Speech from 'expo-speech'
import { Platform } from 'react-native'
import type { Logger } from '../services'
import type { Speaker, Utterance } from '../speaker'
import { queryItalianVoices } from './italianVoices'

export function createDeviceSpeaker(logger: Logger): Speaker {
  /** Null until a query returns a voice list. */
  let italianVoices: Speech.Voice[] | null = null
  let pendingQuery: Promise<boolean> | null = null
  /** Identifies the newest `speak` call. It is null after `stop` and after that utterance ends. */
  let currentUtteranceId: symbol | null = null

  async function updateVoices(): Promise<boolean> {
    italianVoices = (await queryItalianVoices()) ?? italianVoices
    pendingQuery = null
    return Boolean(italianVoices?.length)
  }

  function hasItalianVoice(): Promise<boolean> {
    pendingQuery ??= updateVoices()
    return pendingQuery
  }

  function stopSpeech(): void {
    currentUtteranceId = null
    Speech.stop().catch((error: unknown) => logger.logError('Speech.stop failed', error))
  }

  async function speakUtterance(utterance: Utterance): Promise<void> {
    stopSpeech()
    const utteranceId = Symbol(utterance.text)
    currentUtteranceId = utteranceId

    // Android queues utterances until its engine starts, and `Speech.stop` does not clear that queue.
    if (!italianVoices?.length) await hasItalianVoice()
    // Without an Italian voice the engine would use the phone's language.
    if (currentUtteranceId !== utteranceId || !italianVoices?.length) return

    // A stopped utterance reports its end after the next one starts, on iOS possibly as `onDone`.
    function handleEnd(): void {
      if (currentUtteranceId !== utteranceId) return
      currentUtteranceId = null
      utterance.onEnd()
    }

    Speech.speak(utterance.text, {
      ...getVoiceOptions(italianVoices),
      // Android keeps the previous rate when none is passed.
      rate: convertRate(utterance.rate),
      onDone: handleEnd,
      onStopped: handleEnd,
      onError: handleEnd,
    })
  }

  return {
    hasItalianVoice,
    speak(utterance) {
      speakUtterance(utterance).catch((error: unknown) => logger.logError('Speech.speak failed', error))
    },
    stop: stopSpeech,
    openVoiceSettings: () =>
      openVoiceSettings().catch((error: unknown) => logger.logError('Opening the voice settings failed', error)),
  }
}

function getVoiceOptions(italianVoices: readonly Speech.Voice[]): Speech.SpeechOptions {
  // iOS fires no callback for an unknown `voice`, so it gets only the language.
  if (Platform.OS !== 'android') return { language: 'it-IT' }

  // Android reads `language` as a bare language code, and uses the phone's language when it does not resolve.
  // A voice that needs a connection is marked only by its name.
  const offlineVoice = italianVoices.find((voice) => !voice.identifier.endsWith('-network'))
  return { language: 'it', voice: offlineVoice?.identifier }
}

/** On iOS the rates from 1 to 2 span about 1× to 4× of the normal speed. */
function convertRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate
}

/** iOS permits no link to its voices, and some Android builds lack the screen, so both get the app's settings. */
async function openVoiceSettings(): Promise<void> {
  if (Platform.OS === 'android') await startActivityAsync(ActivityAction.TTS_SETTINGS).catch(() => openSettings())
  else await openSettings()
}
