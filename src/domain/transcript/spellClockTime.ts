import { toItalianCardinal } from 'italian-numbers'

/** Selects the verb and article: `sono le tre` is plural, `è l'una` is singular, `è mezzogiorno` is a noun. */
type HourForm = 'plural' | 'singular' | 'noun'

type SpokenTime = { readonly text: string; readonly hourForm: HourForm }

const MINUTE_NAMES = new Map([
  [15, ['un quarto']],
  [30, ['mezza', 'mezzo']],
  [45, ['tre quarti']],
])

/** Returns the names of `hour` (0 to 24) on the 24-hour and the 12-hour clock. */
export function spellHour(hour: number): SpokenTime[] {
  const names = [...new Set([hour, hour % 12 || 12])].map((value): SpokenTime =>
    value === 1 ? { text: 'una', hourForm: 'singular' } : { text: toItalianCardinal(value), hourForm: 'plural' },
  )
  if (hour % 12 === 0) names.push({ text: hour === 12 ? 'mezzogiorno' : 'mezzanotte', hourForm: 'noun' })
  return names
}

export function spellMinutes(minutes: number): string[] {
  return [toItalianCardinal(minutes), ...(MINUTE_NAMES.get(minutes) ?? [])]
}

function spellHourAndMinutes(hour: number, connector: 'e' | 'meno', minutes: number): SpokenTime[] {
  return spellHour(hour).flatMap(({ text, hourForm }) =>
    spellMinutes(minutes).map((minutesText) => ({ text: `${text} ${connector} ${minutesText}`, hourForm })),
  )
}

/** Returns each way to say the time: 7:45 is `sette e tre quarti`, `otto meno un quarto` and so on. */
export function spellClockTime(hour: number, minutes: number): SpokenTime[] {
  if (minutes === 0) return spellHour(hour)
  const pastHourTimes = spellHourAndMinutes(hour, 'e', minutes)
  if (minutes <= 30) return pastHourTimes
  return [...pastHourTimes, ...spellHourAndMinutes((hour % 24) + 1, 'meno', 60 - minutes)]
}
