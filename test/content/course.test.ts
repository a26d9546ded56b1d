import { lessonFiles, tasks } from '@/content/course'
import glossary from '@/content/glossary.json'
import { findGlossarySchemaDefects, findMissingGlosses, findUnusedGlosses } from './glossaryChecks'
import { findDuplicates, findLessonDefects } from './lessonChecks'
import { findSchemaDefects } from './lessonSchema'
import { createSpellChecker, findGlossaryMisspellings, findLessonMisspellings } from './spellingChecks'
import { findTaskDefects } from './taskChecks'

let findMisspellings

beforeAll(async () => {
  findMisspellings = await createSpellChecker()
})

it('has the lessons 1 to 16 in order', () => {
  expect(lessonFiles.map((lesson) => lesson.id)).toEqual(Array.from({ length: 16 }, (_, index) => index + 1))
})

it('has no duplicate id, prompt or sentence', () => {
  expect(findDuplicates(lessonFiles)).toEqual([])
})

describe.each(lessonFiles)('lesson $id', (lesson) => {
  it('matches the schema', () => {
    expect(findSchemaDefects(lesson)).toEqual([])
  })

  it('passes the lesson checks', () => {
    expect(findLessonDefects(lesson)).toEqual([])
  })

  it('passes the task checks', () => {
    expect(lesson.tasks.flatMap((task) => findTaskDefects(task, lesson.id))).toEqual([])
  })

  it('has no misspelling', () => {
    expect(findLessonMisspellings(findMisspellings, lesson)).toEqual([])
  })
})

describe('the glossary', () => {
  it('matches the schema', () => {
    expect(findGlossarySchemaDefects(glossary)).toEqual([])
  })

  it('has a gloss for every tile', () => {
    expect(findMissingGlosses(glossary, tasks)).toEqual([])
  })

  it('has no unused gloss', () => {
    expect(findUnusedGlosses(glossary, tasks)).toEqual([])
  })

  it('has no misspelling', () => {
    expect(findGlossaryMisspellings(findMisspellings, glossary)).toEqual([])
  })
})
