export type HapticEffect = 'selection' | 'success' | 'error'

export type Haptics = {
  /** Returns at once and never throws. */
  play(effect: HapticEffect): void
}
