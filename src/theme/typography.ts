import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold'
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold'
import typeScale from './typeScale.json'

export type TextVariant = keyof typeof typeScale

/** `maxScale` limits the system's font scale: larger type grows less, so a long Russian word still fits a line. */
export const TYPE_SCALE = typeScale

export const FONT_SOURCES = { Nunito_600SemiBold, Nunito_800ExtraBold }

export const REGULAR_FONT_FAMILY: keyof typeof FONT_SOURCES = 'Nunito_600SemiBold'
