import { toItalianCardinal } from 'italian-numbers'
import { parseDecimal, parseInteger, spellCardinal } from './numberReadings'
import { createReadings, type Reading } from './reading'

const CURRENCY_SYMBOLS = ['€', 'eur']

export function isCurrency(spelling = ''): boolean {
  return spelling === 'euro' || CURRENCY_SYMBOLS.includes(spelling)
}

function spellEuros(euros: number): string[] {
  const unit = euros > 0 && euros % 1_000_000 === 0 ? 'di euro' : 'euro'
  return spellCardinal(euros).map((cardinal) => `${cardinal} ${unit}`)
}

function spellEurosAndCents(euros: number, cents: number): string[] {
  if (cents === 0) return spellEuros(euros)
  const centsCardinal = toItalianCardinal(cents)
  const centsWithUnit = cents === 1 ? 'un centesimo' : `${centsCardinal} centesimi`
  if (euros === 0) return [centsWithUnit]
  const endings = [centsCardinal, `e ${centsCardinal}`, `e ${centsWithUnit}`, ...(cents === 50 ? ['e mezzo'] : [])]
  return spellEuros(euros).flatMap((text) => endings.map((ending) => `${text} ${ending}`))
}

function spellPrice(amount: string): string[] {
  const euros = parseInteger(amount)
  if (euros !== undefined) return spellEuros(euros)
  const decimal = parseDecimal(amount)
  return decimal ? spellEurosAndCents(decimal.integer, Number(decimal.fractionDigits.padEnd(2, '0'))) : []
}

/** Reads `3,50 €` and `€ 3,50`. The word `euro` before an amount was spoken in that order, so it is not moved. */
export function getPriceReadings(spellings: readonly string[], index: number): Reading[] {
  const [first = '', second = ''] = spellings.slice(index, index + 2)
  if (CURRENCY_SYMBOLS.includes(first)) return createReadings(spellPrice(second), 2)
  return isCurrency(second) ? createReadings(spellPrice(first), 2) : []
}
