import { formatSentence } from '@/domain/tokens'
import { toItalianCardinal } from 'italian-numbers'

const NUMBERS = new Map(Array.from({ length: 10_000 }, (_, value) => [toItalianCardinal(value), value]))
const NAMED_HOURS = { una: 1, mezzogiorno: 12, mezzanotte: 0 }
const NAMED_MINUTES = { 'un quarto': 15, mezza: 30, mezzo: 30 }

const HOUR = 'due|tre|quattro|cinque|sei|sette|otto|nove|dieci|undici|dodici'
const MINUTES = 'un quarto|mezz[ao]|cinque|dieci|venticinque|venti'
const CLOCK_TIME = new RegExp(
  `((?<=\\b(?:le|alle|dalle) )(?:${HOUR})|(?<=l')una|mezzogiorno|mezzanotte)\\b(?: (e|meno) (${MINUTES})\\b)?`,
  'gi',
)

/** Replaces each clock time with `formatTime(hour, minutes)`, where `minutes` is negative after `meno`. */
function replaceClockTimes(sentence, formatTime) {
  return sentence.replace(CLOCK_TIME, (_, hourName, connector, minutesName) => {
    const hour = NAMED_HOURS[hourName.toLowerCase()] ?? NUMBERS.get(hourName)
    const minutes = NAMED_MINUTES[minutesName] ?? NUMBERS.get(minutesName) ?? 0
    return formatTime(hour, connector === 'meno' ? -minutes : minutes)
  })
}

function formatClockTime(hour, minutes, separator) {
  return new Date(Date.UTC(2000, 0, 1, hour, minutes)).toISOString().slice(11, 16).replace(':', separator)
}

function format12HourClock(hour, minutes) {
  return formatClockTime(hour, minutes, ':').replace(/^0(?=[1-9])/, '')
}

function format24HourClock(hour, minutes) {
  return formatClockTime(hour % 12 === 0 ? hour : hour + 12, minutes, '.')
}

function formatHourAndMinutes(hour, minutes) {
  const hourText = hour % 12 === 0 ? format12HourClock(hour, 0) : String(hour)
  return minutes === 0 ? hourText : `${hourText} ${minutes > 0 ? 'e' : 'meno'} ${Math.abs(minutes)}`
}

/** Puts the plural article that agrees with 24-hour digits before them: `è l'13.00` becomes `sono le 13.00`. */
function inflectArticles(sentence) {
  return sentence
    .replace(/l'(?=\d)/gi, 'le ')
    .replace(/\b(d?a) (?=\d\d\.)/gi, '$1lle ')
    .replace(/è ((?:già |ancora )?)(?:le )?(?=\d\d\.)/gi, 'sono $1le ')
}

/** Leaves `uno` to its own format: as `1` it also stands for `un` and `una`. */
function replaceNumbers(sentence) {
  return sentence
    .replace(/\p{L}+/gu, (word) => (/^uno$/i.test(word) ? word : String(NUMBERS.get(word.toLowerCase()) ?? word)))
    .replace(/\b(\d)(\d{3})\b/g, '$1.$2')
}

/** Each entry rewrites a punctuated sentence the way some recognizer writes it. */
const FORMATS = {
  'punctuated text': (sentence) => sentence,
  'lowercase text without punctuation': (sentence) => sentence.toLowerCase().replace(/[.,!?]/g, ''),
  'curly apostrophes': (sentence) => sentence.replaceAll("'", '’'),
  'split elisions': (sentence) => sentence.replaceAll("'", "' "),
  'text without accents and apostrophes': (sentence) => sentence.normalize('NFD').replace(/[\p{M}']/gu, ''),
  'text without a silent h': (sentence) => sentence.replace(/\bh/gi, ''),
  'digits and a trailing euro sign': (sentence) => replaceNumbers(sentence).replace(/(?<=\d) euro\b/g, ' €'),
  'digits and a leading euro sign': (sentence) => replaceNumbers(sentence).replace(/([\d.]+) euro\b/g, '€$1'),
  'digits for indefinite articles': (sentence) => sentence.replace(/\bun(?:'|[oa]? )/gi, '1 '),
  '12-hour clock times': (sentence) => replaceClockTimes(sentence, format12HourClock),
  '24-hour clock times': (sentence) => inflectArticles(replaceClockTimes(sentence, format24HourClock)),
  'separate hour and minute digits': (sentence) => replaceClockTimes(sentence, formatHourAndMinutes),
}

export const FORMAT_NAMES = Object.keys(FORMATS)

export function formatTranscript(task, tokens, formatName) {
  return FORMATS[formatName](formatSentence(tokens, task.promptRu))
}

/** Returns the transcript of `tokens` with each clock time moved by `offsetMinutes`. */
export function formatShiftedTimes(task, tokens, offsetMinutes) {
  return replaceClockTimes(formatSentence(tokens, task.promptRu), (hour, minutes) =>
    format12HourClock(hour, minutes + offsetMinutes),
  )
}
