import * as fc from 'fast-check'
import { getDictionary } from '@/content/glossary'
import { createSearchTerms, foldText, searchEntries } from './dictionarySearch'

function searchTerms(terms, query) {
  const entries = terms.map((term) => ({ searchTerms: [term] }))
  return searchEntries(entries, query).map((entry) => entry.searchTerms[0])
}

describe('foldText', () => {
  it.each([
    ['PERCHÉ?', 'perche'],
    ["perche'", 'perche'],
    ['c’è', 'ce'],
    ['Ещё', 'еще'],
    ['  per   favore ', 'per favore'],
  ])('folds "%s" to "%s"', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText)
  })

  it('keeps й distinct from и', () => {
    expect(foldText('мой')).not.toBe(foldText('мои'))
  })
})

it('makes a search term of the headword, each form and each meaning, without the notes', () => {
  const entry = { lemma: 'amico', glossRu: 'друг, приятель (м. р.)', forms: { amici: 'друзья (мн. ч.)' } }

  expect(createSearchTerms(entry, "l'amico")).toEqual(['amico', 'lamico', 'amici', 'друг', 'приятель', 'друзья'])
})

describe('searchEntries', () => {
  it('orders a whole term, a prefix, the start of a later word and then any part', () => {
    expect(searchTerms(['ancora', 'di ora', 'orario', 'casa', 'ora'], 'ora')).toEqual([
      'ora',
      'orario',
      'di ora',
      'ancora',
    ])
  })

  it('matches everything for a blank query', () => {
    expect(searchTerms(['ora', 'casa'], '  ')).toEqual(['ora', 'casa'])
  })

  it('finds every word of the course by each of its forms', () => {
    const dictionary = getDictionary()

    const missedForms = dictionary.flatMap((entry) =>
      Object.keys(entry.forms).filter((form) => searchEntries([entry], form).length === 0),
    )

    expect(missedForms).toEqual([])
  })

  it('returns distinct entries for arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        const entries = searchEntries(getDictionary(), query)
        return new Set(entries).size === entries.length
      }),
      { seed: 1, numRuns: 500 },
    )
  })
})
