import { formatSentence, getPickUtterance, getTileWord, joinTokens, normalizeToken } from './tokens'

describe('normalizeToken', () => {
  it.each([
    ['case', 'PERCHÉ', 'perché'],
    ['a final mark', 'parlo?', 'parlo'],
    ['a trailing comma', 'scusi,', 'scusi'],
    ['a typographic apostrophe', 'c’è', "c'è"],
    ['a modifier letter apostrophe', 'lʼ', "l'"],
    ['Unicode decomposition', 'e\u0300', 'è'],
  ])('removes %s', (_, token, expected) => {
    expect(normalizeToken(token)).toBe(expected)
  })

  it.each(['è', 'perché', "un'", "po'"])('keeps the accent or apostrophe of %s', (token) => {
    expect(normalizeToken(token)).toBe(token)
  })
})

it.each([
  ['scusi,', 'scusi'],
  ['Marco', 'Marco'],
  ["l'", "l'"],
])('shows the token %s on a tile as %s', (token, expected) => {
  expect(getTileWord(token)).toBe(expected)
})

it.each([
  [["l'", 'amico'], "l'amico"],
  [["dell'", 'acqua'], "dell'acqua"],
  [['un', "po'", 'di', 'pane'], "un po' di pane"],
  [["Va'", 'a', 'casa'], "Va' a casa"],
  [["c'è", 'Anna'], "c'è Anna"],
  [['scusi,', 'signora'], 'scusi, signora'],
  [[], ''],
])('joins %j as "%s"', (tokens, expected) => {
  expect(joinTokens(tokens)).toBe(expected)
})

it.each([
  [['non', 'parlo'], 'Я не говорю.', 'Non parlo.'],
  [['è', 'tardi'], 'Уже поздно?', 'È tardi?'],
  [['vieni'], 'Иди сюда!', 'Vieni!'],
])('formats %j with a capital and the final mark of "%s"', (tokens, promptRu, expected) => {
  expect(formatSentence(tokens, promptRu)).toBe(expected)
})

describe('getPickUtterance', () => {
  it.each([
    [['io', 'parlo'], 'parlo'],
    [["l'", 'amico'], "l'amico"],
    [["un'"], "un'"],
    [["po'", 'di'], 'di'],
  ])('speaks the last pick of %j as "%s"', (pickedWords, expected) => {
    expect(getPickUtterance(pickedWords)).toBe(expected)
  })

  it.each([[["l'"]], [['vedo', "d'"]], [[]]])('stays silent after %j', (pickedWords) => {
    expect(getPickUtterance(pickedWords)).toBeNull()
  })
})
