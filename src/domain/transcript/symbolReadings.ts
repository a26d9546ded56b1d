import { createReadings, type Reading } from './reading'

const TEXTS_BY_SYMBOL = new Map([
  ['€', ['euro']],
  ['eur', ['euro']],
  ['%', ['per cento']],
  ['&', ['e']],
  ['+', ['più']],
  ['-', ['meno']],
  ['–', ['meno']],
  ['−', ['meno']],
  ['=', ['uguale']],
  ['1/4', ['un quarto']],
  ['¼', ['un quarto']],
  ['1/2', ['mezzo', 'mezza']],
  ['½', ['mezzo', 'mezza']],
  ['3/4', ['tre quarti']],
  ['¾', ['tre quarti']],
  ['km', ['chilometro', 'chilometri']],
  ['kg', ['chilo', 'chili']],
  ['min', ['minuto', 'minuti']],
])

/** Reads signs, fractions and abbreviated units. */
export function getSymbolReadings(spellings: readonly string[], index: number): Reading[] {
  return createReadings(TEXTS_BY_SYMBOL.get(spellings[index] ?? '') ?? [])
}
