import { toItalianCardinal, toItalianOrdinal } from 'italian-numbers'
import { createReadings, type Reading } from './reading'

/** The digit limits keep a value inside the range of `italian-numbers`, which throws beyond it. */
const INTEGER = /^(\d{1,12}|\d{1,3}(\.\d{3}){1,3}|\d{1,3}(,\d{3}){1,3})$/
const DECIMAL = /^(.+)[.,](\d{1,2})$/
const ORDINAL = /^(\d{1,12})[°ºª]$/
const SPACED_THOUSANDS = /^\d{1,3}( \d{3}){1,3}(?= |$)/
const MAX_DIGIT_GROUP_COUNT = 4

/** Accepts thousands separators: `1.000` and `1,000` are 1000. */
export function parseInteger(spelling: string): number | undefined {
  return INTEGER.test(spelling) ? Number(spelling.replace(/\D/g, '')) : undefined
}

/** Parses `3,50` or `1.000,5`. `fractionDigits` keeps its leading zero. */
export function parseDecimal(spelling: string): { integer: number; fractionDigits: string } | undefined {
  const [, integerDigits = '', fractionDigits = ''] = DECIMAL.exec(spelling) ?? []
  const integer = parseInteger(integerDigits)
  return integer === undefined ? undefined : { integer, fractionDigits }
}

/** Returns the cardinal with its gendered and elided forms: `ventuno`, `ventuna`, `ventun`; `venti`, `vent'`. */
export function spellCardinal(value: number): string[] {
  const cardinal = toItalianCardinal(value)
  if (cardinal.endsWith('uno')) return ['uno', 'una', 'un'].map((ending) => cardinal.replace(/uno$/, ending))
  if (/nt[aio]$/.test(cardinal)) return [cardinal, `${cardinal.slice(0, -1)}'`]
  return [cardinal]
}

function spellOrdinal(value: number): string[] {
  return [toItalianOrdinal(value), toItalianOrdinal(value, { female: true })]
}

function spellDecimal(integer: number, fractionDigits: string): string[] {
  const cardinal = toItalianCardinal(integer)
  const leadingZero = /^0\d/.test(fractionDigits) ? 'zero ' : ''
  const fraction = toItalianCardinal(Number(fractionDigits))
  const texts = [`${cardinal} virgola ${leadingZero}${fraction}`, `${cardinal} e ${fraction}`]
  return /^50?$/.test(fractionDigits) ? [...texts, `${cardinal} e mezzo`] : texts
}

function spellNumber(spelling: string): string[] {
  const integer = parseInteger(spelling)
  if (integer !== undefined) return spellCardinal(integer)
  const decimal = parseDecimal(spelling)
  if (decimal) return spellDecimal(decimal.integer, decimal.fractionDigits)
  const ordinalDigits = ORDINAL.exec(spelling)?.[1]
  return ordinalDigits ? spellOrdinal(Number(ordinalDigits)) : []
}

/** Reads `1 000`, whose digit groups are separate words. */
function getSpacedThousandsReadings(spellings: readonly string[], index: number): Reading[] {
  const text = spellings.slice(index, index + MAX_DIGIT_GROUP_COUNT).join(' ')
  const groups = SPACED_THOUSANDS.exec(text)?.[0].split(' ')
  return groups ? createReadings(spellCardinal(Number(groups.join(''))), groups.length) : []
}

export function getNumberReadings(spellings: readonly string[], index: number): Reading[] {
  return [...createReadings(spellNumber(spellings[index] ?? '')), ...getSpacedThousandsReadings(spellings, index)]
}
