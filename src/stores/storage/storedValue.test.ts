import { omitKeys } from '@/domain/records'
import { scheduleReview } from '@/domain/reviewCards'
import { STORED_USER_DATA, STORED_VALUES } from '@test/fixtures/storedData'
import { addDays } from 'date-fns/addDays'
import * as fc from 'fast-check'
import { parseValue, serializeValue } from './storedValue'
import { DEFAULT_USER_DATA, STORAGE_KEYS } from './userData'

it.each(STORAGE_KEYS)('serializes %s with its schemaVersion', (key) => {
  expect(serializeValue(STORED_USER_DATA[key])).toBe(STORED_VALUES[key])
})

it.each([
  ['settings', 'theme', 'pink'],
  ['settings', 'autoCheck', 'false'],
  ['settings', 'autoAdvance', undefined],
  ['settings', 'speechRate', 0.49],
  ['settings', 'speechRate', 1.51],
  ['settings', 'dailyAnswerTarget', 15],
  ['feedbackDraft', 'lessonId', -1],
  ['dailyAnswerCounts', 'lastAnswerAt', 'yesterday'],
])('resets only the field %s.%s when it is %j', (key, field, invalidValue) => {
  const data = STORED_USER_DATA[key]

  expect(parseValue(key, serializeValue({ ...data, [field]: invalidValue }))).toEqual({
    value: { ...data, [field]: DEFAULT_USER_DATA[key][field] },
    damage: `invalid entries ${field}`,
  })
})

it.each([0.5, 1.5])('keeps the speechRate %f', (speechRate) => {
  const settings = { ...STORED_USER_DATA.settings, speechRate }

  expect(parseValue('settings', serializeValue(settings))).toEqual({ value: settings })
})

it.each([
  ['taskProgress', '01-001', { attempts: -1 }],
  ['taskProgress', '01-001', { correctCount: 4 }],
  ['taskProgress', '01-001', { mastered: false }],
  ['taskProgress', '01-001', { taskId: '01-002' }],
  ['taskProgress', '01-001', { lastSeenAt: '2027-13-01T12:00:00.000Z' }],
  ['lessonProgress', '1', { bestScore: 11 }],
  ['reviewCards', '01-001', { stability: 0 }],
  ['reviewCards', '01-001', { difficulty: 11 }],
  ['session', '1', { lessonId: 2 }],
  ['session', '1', { taskIds: [] }],
  ['session', '1', { results: [] }],
  ['session', '1', { state: 'checked' }],
  ['session', '2', { taskIds: ['02-009'] }],
])('drops only the record %s[%s] when it has %j', (key, recordKey, invalidFields) => {
  const data = STORED_USER_DATA[key]
  const text = serializeValue({ ...data, [recordKey]: { ...data[recordKey], ...invalidFields } })

  expect(parseValue(key, text)).toEqual({ value: omitKeys(data, [recordKey]), damage: `invalid entries ${recordKey}` })
})

it.each([{ today: 1 }, { '2027-01-14': 1.5 }])('drops only the invalid daily count %j', (invalidCounts) => {
  const activity = STORED_USER_DATA.dailyAnswerCounts
  const text = serializeValue({ ...activity, countsByDay: { ...activity.countsByDay, ...invalidCounts } })

  expect(parseValue('dailyAnswerCounts', text).value).toEqual(activity)
})

it('accepts every review card that the scheduler can produce', () => {
  const answerArbitrary = fc.tuple(fc.boolean(), fc.integer({ min: -30, max: 400 }))
  const extremeHistories = [false, true].map((isCorrect) => [Array(200).fill([isCorrect, isCorrect ? 400 : 0])])
  const property = fc.property(fc.array(answerArbitrary, { minLength: 1, maxLength: 40, size: 'max' }), (answers) => {
    let card
    for (const [isCorrect, dayCount] of answers) {
      card = scheduleReview(card, isCorrect, addDays(card?.reviewedAt ?? '2027-01-14T12:00:00Z', dayCount))
    }

    expect(parseValue('reviewCards', serializeValue({ '01-001': card }))).toEqual({ value: { '01-001': card } })
  })

  fc.assert(property, { seed: 1, examples: extremeHistories })
})
