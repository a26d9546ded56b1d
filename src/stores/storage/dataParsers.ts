import * as v from 'valibot'
import { EMPTY_DRAFT } from '@/domain/feedback'
import {
  DAILY_ANSWER_TARGETS,
  DEFAULT_SETTINGS,
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  THEME_CHOICES,
} from '@/domain/settings'
import {
  countSchema,
  lessonProgressSchema,
  reviewCardSchema,
  savedSessionSchema,
  taskProgressSchema,
  timestampSchema,
} from './recordSchemas'
import type { StorageKey, UserData } from './userData'

/** Returns the valid part of `data`, and calls `reportInvalid` for each record or field that it drops. */
type DataParser<Value> = (data: unknown, reportInvalid: (path: string) => void) => Value

type FieldSchemas<Value> = { [Field in keyof Value]: v.GenericSchema<unknown, Value[Field]> }

function isObject(data: unknown): data is Record<string, unknown> {
  return typeof data === 'object' && data !== null && !Array.isArray(data)
}

function createMapParser<Value>(
  schema: v.GenericSchema<unknown, Value>,
  isKeyValid: (key: string, value: Value) => boolean = () => true,
): DataParser<Record<string, Value>> {
  return (data, reportInvalid) => {
    if (!isObject(data)) reportInvalid('data')
    const entries: [string, Value][] = []
    for (const [key, record] of Object.entries(isObject(data) ? data : {})) {
      const result = v.safeParse(schema, record)
      if (result.success && isKeyValid(key, result.output)) entries.push([key, result.output])
      else reportInvalid(key)
    }
    return Object.fromEntries(entries)
  }
}

function createFieldParser<Value extends object>(schemas: FieldSchemas<Value>, defaults: Value): DataParser<Value> {
  return (data, reportInvalid) => {
    const value = { ...defaults }
    for (const field in schemas) {
      const schema: v.GenericSchema<unknown, Value[typeof field]> = schemas[field]
      const result = v.safeParse(schema, isObject(data) ? data[field] : undefined)
      if (result.success) value[field] = result.output
      else reportInvalid(field)
    }
    return value
  }
}

const parseCountsByDay = createMapParser(countSchema, (dayKey) => v.ISO_DATE_REGEX.test(dayKey))
const parseLastAnswerAt = createFieldParser<{ lastAnswerAt: string | null }>(
  { lastAnswerAt: v.nullable(timestampSchema) },
  { lastAnswerAt: null },
)

export const DATA_PARSERS: { [Key in StorageKey]: DataParser<UserData[Key]> } = {
  session: createMapParser(savedSessionSchema, (key, session) => key === String(session.lessonId)),
  taskProgress: createMapParser(taskProgressSchema, (key, record) => key === record.taskId),
  lessonProgress: createMapParser(lessonProgressSchema, (key, record) => key === String(record.lessonId)),
  reviewCards: createMapParser(reviewCardSchema),
  dailyAnswerCounts: (data, reportInvalid) => ({
    countsByDay: parseCountsByDay(isObject(data) ? data.countsByDay : undefined, reportInvalid),
    ...parseLastAnswerAt(data, reportInvalid),
  }),
  achievements: createMapParser(timestampSchema),
  settings: createFieldParser(
    {
      theme: v.picklist(THEME_CHOICES),
      autoCheck: v.boolean(),
      autoAdvance: v.boolean(),
      speakPicks: v.boolean(),
      speechRate: v.pipe(v.number(), v.minValue(MIN_SPEECH_RATE), v.maxValue(MAX_SPEECH_RATE)),
      hideTiles: v.boolean(),
      dailyAnswerTarget: v.picklist(DAILY_ANSWER_TARGETS),
      isVoiceNoticeDismissed: v.boolean(),
      isTileHintDismissed: v.boolean(),
    },
    DEFAULT_SETTINGS,
  ),
  feedbackDraft: createFieldParser({ text: v.string(), lessonId: v.nullable(countSchema) }, EMPTY_DRAFT),
}
