import { createContext, use } from 'react'
import palettes from './palettes.json'

export type PaletteName = keyof typeof palettes
export type Palette = (typeof palettes)[PaletteName]
export type PaletteColor = keyof Palette

/** Each tone has a fill, and the colors `<tone>Border`, `<tone>Tint` and `<tone>Text`. */
export type Tone = 'primary' | 'accent' | 'error' | 'reward'

export const PALETTES: Record<PaletteName, Palette> = palettes

export const PaletteContext = createContext(PALETTES.light)

/** For colors that are chosen at run time, or passed to a component that takes no `className`. */
export function usePalette(): Palette {
  return use(PaletteContext)
}
