import { ARTICLE_PREFIX, CLOCK_PREFIXES, hasWordsAt, isHourPosition, isMinutesConnector } from './clockPrefixes'
import { isCurrency } from './priceReadings'
import { createReadings, type Reading } from './reading'
import { spellClockTime, spellHour, spellMinutes } from './spellClockTime'

type WrittenTime = { readonly hour: number; readonly minutes: number; readonly wordCount: number }

const CLOCK_TIME = /^([01]?\d|2[0-4])(?:[:.,]([0-5]\d))?$/
const MINUTES = /^[0-5]?\d$/
const HOUR_NAMES = Array.from({ length: 25 }, (_, hour) => spellHour(hour)).flat()

/** Parses `15:30`, `15.30`, `15,30` or a bare hour, with the `ore` that a recognizer can put before it. */
function parseTime(spellings: readonly string[], index: number): WrittenTime | undefined {
  const wordCount = spellings[index] === 'ore' ? 2 : 1
  const digitsIndex = index + wordCount - 1
  const [, hour, minutes] = CLOCK_TIME.exec(spellings[digitsIndex] ?? '') ?? []
  if (hour === undefined) return undefined
  if (isCurrency(spellings[digitsIndex - 1]) || isCurrency(spellings[digitsIndex + 1])) return undefined
  if (minutes === undefined && !isHourPosition(spellings, digitsIndex)) return undefined
  return { hour: Number(hour), minutes: Number(minutes ?? 0), wordCount }
}

function isWholeHour(spellings: readonly string[], index: number): boolean {
  const name = HOUR_NAMES.find(({ text }) => text === spellings[index])
  if (name) return name.hourForm === 'noun' || isHourPosition(spellings, index)
  return parseTime(spellings, index)?.minutes === 0
}

function getTimeReadings(spellings: readonly string[], index: number): Reading[] {
  const time = parseTime(spellings, index)
  if (!time) return []
  return spellClockTime(time.hour, time.minutes).map(({ text }) => ({ text, wordCount: time.wordCount }))
}

/**
 * A recognizer makes the prefix agree with its digits, so a spoken `a mezzogiorno` can arrive as `alle 12:00`.
 * A prefix that does not agree with them, as in `sono le 1`, is the learner's error and gets no reading here.
 */
function getPrefixedTimeReadings(spellings: readonly string[], index: number): Reading[] {
  return [...CLOCK_PREFIXES, ARTICLE_PREFIX].flatMap((prefix) => {
    const writtenForm = (['plural', 'singular'] as const).find((form) => hasWordsAt(spellings, index, prefix[form]))
    if (!writtenForm) return []
    const prefixLength = prefix[writtenForm].length
    const time = parseTime(spellings, index + prefixLength)
    if (!time || writtenForm !== (time.hour === 1 ? 'singular' : 'plural')) return []
    return spellClockTime(time.hour, time.minutes).flatMap(({ text, hourForm }) => {
      const spokenPrefix = prefix[hourForm]
      return spokenPrefix ? [{ text: [...spokenPrefix, text].join(' '), wordCount: prefixLength + time.wordCount }] : []
    })
  })
}

/** Reads minutes that are a separate word: the `30` of `le 3 e 30` or the `mezzo` of `le tre e mezzo`. */
function getMinutesReadings(spellings: readonly string[], index: number): Reading[] {
  if (!isMinutesConnector(spellings[index - 1]) || !isWholeHour(spellings, index - 2)) return []
  const spelling = spellings[index] ?? ''
  if (spelling === 'mezzo' || spelling === 'mezza') return createReadings(['mezzo', 'mezza'])
  return MINUTES.test(spelling) ? createReadings(spellMinutes(Number(spelling))) : []
}

export function getClockReadings(spellings: readonly string[], index: number): Reading[] {
  return [
    ...getTimeReadings(spellings, index),
    ...getPrefixedTimeReadings(spellings, index),
    ...getMinutesReadings(spellings, index),
  ]
}
