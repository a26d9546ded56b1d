import { getDictionary } from '@/content/glossary'
import { getWordSections } from './wordSections'

it('puts every word into exactly one lesson', () => {
  const entries = getWordSections('', 'byLesson', {}).flatMap((section) => section.data)

  expect(entries).toHaveLength(getDictionary().length)
})

it('omits the lessons without a match', () => {
  expect(getWordSections('parliamo', 'byLesson', {})).toHaveLength(1)
})

it('returns no section when nothing was attempted', () => {
  expect(getWordSections('', 'attempted', {})).toEqual([])
})
