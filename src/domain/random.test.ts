import { createRandom, shuffleItems } from './random'

it('reaches every order of three items', () => {
  const orders = Array.from({ length: 100 }, (_, seed) => shuffleItems([1, 2, 3], createRandom(`${seed}`)).join(''))

  expect(new Set(orders)).toEqual(new Set(['123', '132', '213', '231', '312', '321']))
})
