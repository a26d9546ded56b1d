import * as fc from 'fast-check'
import { createPraiseSequence } from './praise'

function getPraises(seed) {
  return Array.from({ length: 30 }, createPraiseSequence(seed))
}

it.each(['textIt', 'textRu'])('has at least ten different values of %s', (field) => {
  expect(new Set(getPraises('seed').map((praise) => praise[field])).size).toBeGreaterThanOrEqual(10)
})

it('orders the praises by the seed', () => {
  expect(getPraises('first')).not.toEqual(getPraises('second'))
})

it('never repeats a praise twice in a row', () => {
  const property = fc.property(fc.string(), (seed) => {
    expect(getPraises(seed).filter((praise, index, praises) => praise === praises[index - 1])).toEqual([])
  })

  fc.assert(property, { seed: 1 })
})
