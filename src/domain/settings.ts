export const THEME_CHOICES = ['light', 'dark', 'sepia', 'green', 'system'] as const
export const DAILY_ANSWER_TARGETS = [10, 20, 30, 50] as const
export const MIN_SPEECH_RATE = 0.5
export const MAX_SPEECH_RATE = 1.5

export type ThemeChoice = (typeof THEME_CHOICES)[number]
export type DailyAnswerTarget = (typeof DAILY_ANSWER_TARGETS)[number]

export type Settings = {
  readonly theme: ThemeChoice
  readonly autoCheck: boolean
  readonly autoAdvance: boolean
  readonly speakPicks: boolean
  readonly speechRate: number
  /** Covers the tile pool until the learner speaks or asks for the words. */
  readonly hideTiles: boolean
  readonly dailyAnswerTarget: DailyAnswerTarget
  readonly isVoiceNoticeDismissed: boolean
  readonly isTileHintDismissed: boolean
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  autoCheck: true,
  autoAdvance: true,
  speakPicks: true,
  speechRate: 1,
  hideTiles: false,
  dailyAnswerTarget: 20,
  isVoiceNoticeDismissed: false,
  isTileHintDismissed: false,
}
