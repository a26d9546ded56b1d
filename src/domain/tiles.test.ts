import { buildTask } from '@test/builders'
import * as fc from 'fast-check'
import { createTilePool, createTiles, getTileIdsForWords, getTilesById, getWords } from './tiles'

const task = buildTask({ answer: 'la mamma apre la porta', distractors: 'il apri' })

it('creates one tile per answer token and distractor, without commas', () => {
  const tiles = createTiles(buildTask({ answer: 'scusi, signora', distractors: 'scusa signore' }))

  expect(getWords(tiles)).toEqual(['scusi', 'signora', 'scusa', 'signore'])
})

it('gives two tiles with one word distinct ids', () => {
  expect(getTileIdsForWords(task, ['la', 'porta', 'la'])).toEqual(['la#0', 'porta#0', 'la#1'])
})

it('skips a word that has no unused tile', () => {
  expect(getTileIdsForWords(task, ['porta', 'porta', 'gatto'])).toEqual(['porta#0'])
})

it('returns tiles in the order of their ids and skips unknown ids', () => {
  expect(getWords(getTilesById(task, ['porta#0', 'gatto#0', 'la#1']))).toEqual(['porta', 'la'])
})

describe('createTilePool', () => {
  it('returns the same order for the same session and task', () => {
    expect(createTilePool(task, 'session')).toEqual(createTilePool(task, 'session'))
  })

  it('returns another order in another session', () => {
    expect(createTilePool(task, 'first')).not.toEqual(createTilePool(task, 'second'))
  })

  it('returns another order for another task id', () => {
    expect(createTilePool(task, 'session')).not.toEqual(createTilePool({ ...task, id: '01-002' }, 'session'))
  })

  it('contains each tile once', () => {
    const getSortedIds = (tiles) => tiles.map((tile) => tile.id).sort()
    const property = fc.property(fc.string(), (sessionId) => {
      expect(getSortedIds(createTilePool(task, sessionId))).toEqual(getSortedIds(createTiles(task)))
    })

    fc.assert(property, { seed: 1 })
  })

  it('never starts with an accepted answer in order', () => {
    const shortTask = buildTask({ answer: 'io parlo', alternatives: ['parlo'], distractors: 'parli parla' })
    const property = fc.property(fc.string(), (sessionId) => {
      expect(getWords(createTilePool(shortTask, sessionId)).join(' ')).not.toMatch(/^(io )?parlo/)
    })

    fc.assert(property, { seed: 1, numRuns: 500 })
  })
})
