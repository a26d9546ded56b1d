import { getClockReadings } from './clockReadings'
import { getNumberReadings } from './numberReadings'
import { getPriceReadings } from './priceReadings'
import { getSoundKey } from './soundKey'
import { getSymbolReadings } from './symbolReadings'

type Sound = { readonly soundKey: string; readonly wordCount: number }

/** For each word index, the sounds of the readings that start there. */
export type WordSounds = readonly (readonly Sound[])[]

export function getWordSounds(spellings: readonly string[]): WordSounds {
  return spellings.map((spelling, index) =>
    [
      { text: spelling, wordCount: 1 },
      ...getSymbolReadings(spellings, index),
      ...getNumberReadings(spellings, index),
      ...getPriceReadings(spellings, index),
      ...getClockReadings(spellings, index),
    ]
      .map(({ text, wordCount }) => ({ soundKey: getSoundKey(text), wordCount }))
      // A lone `h` has an empty key, which would match as part of any tile.
      .filter(({ soundKey }) => soundKey !== ''),
  )
}
