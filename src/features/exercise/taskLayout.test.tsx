import { chooseTaskLayout } from './taskLayout'

function buildWords(answer, pool) {
  return { answerWords: answer.split(' '), poolWords: pool.split(' ') }
}

const shortTask = buildWords('io non parlo', 'parli non io no parlo')
const longTask = buildWords(
  'ho comprato il biglietto ma non ho trovato il passaporto',
  'comprato il trovato ma passaporto biglietto se perché o ho ho il non',
)
const tallPhone = { width: 358, height: 555, fontScale: 1 }
const smallPhone = { width: 288, height: 408, fontScale: 1 }

describe('chooseTaskLayout', () => {
  it('is regular for a short task on a tall phone', () => {
    expect(chooseTaskLayout(shortTask, tallPhone).isRegular).toBe(true)
  })

  it('is tighter for a long task on the same phone', () => {
    expect(chooseTaskLayout(longTask, tallPhone).isRegular).toBe(false)
  })

  it('keeps the minimum touch target for a long task on a small phone', () => {
    expect(chooseTaskLayout(longTask, smallPhone).tileHeight).toBe(48)
  })

  it('reserves a strip row for each row of the answer', () => {
    expect(chooseTaskLayout(longTask, tallPhone).stripRowCount).toBe(3)
  })

  it('reserves fewer strip rows when the pool would not fit otherwise', () => {
    expect(chooseTaskLayout(longTask, smallPhone).stripRowCount).toBe(1)
  })
})
