import { buildTask } from '@test/builders'
import * as fc from 'fast-check'
import { matchTranscript } from './matchTranscript'

describe('word matching', () => {
  it.each([
    ['C’è un’amica.', "c'è un' amica"],
    ["l' amico di Marco", "l' amico di Marco"],
    ["l ' amico", "l' amico"],
    ['l amico', "l' amico"],
    ['lamico', "l' amico"],
    ['Lʼamico', "l' amico"],
    ['un amica', "un' amica"],
    ['un po di pane', "un po' di pane"],
    ['«Marco», VIENI?', 'Marco vieni'],
    ['perche\u0301 no', 'perché no'],
    ['anno un cane', 'hanno un cane'],
    ['lo visto', "l' ho visto"],
    ["l'ho vedo", 'lo vedo'],
    ['la vista', "l' ha vista"],
    ["l'ha porta", 'la porta'],
    ['ce un gatto', "c'è un gatto"],
    ["c'è l'ho", "ce l' ho"],
    ['dove Marco', "dov'è Marco"],
    ["dov'è abiti", 'dove abiti'],
    ['di la verità', "di' la verità"],
    ['e luna', "è l' una"],
    ['buon giorno', 'buongiorno'],
  ])('fills the tiles for "%s"', (transcript, answer) => {
    const match = matchTranscript(buildTask({ answer }), [transcript])

    expect(match).toEqual({ tokens: answer.split(' '), unmatchedWords: [] })
  })

  it.each([
    ['parla', 'parlo'],
    ['che', "c'è"],
    ['pesche', 'pesce'],
    ['nono', 'nonno'],
    ['una', "un'"],
    ['mezzo', 'mezza'],
    ['parl', 'parlo'],
    ['parlorono', 'parlo'],
  ])('does not match "%s" to the tile "%s"', (transcript, answer) => {
    expect(matchTranscript(buildTask({ answer }), [transcript])).toEqual({ tokens: [], unmatchedWords: [transcript] })
  })

  it('returns a tile word without the comma of its token', () => {
    expect(matchTranscript(buildTask({ answer: 'Marco, vieni' }), ['marco vieni']).tokens).toEqual(['Marco', 'vieni'])
  })

  it('keeps the spoken order', () => {
    expect(matchTranscript(buildTask(), ['parlo non io']).tokens).toEqual(['parlo', 'non', 'io'])
  })

  it('fills the tile of a spoken distractor', () => {
    expect(matchTranscript(buildTask(), ['io non parli']).tokens).toEqual(['io', 'non', 'parli'])
  })

  it('uses a tile once, for its first occurrence', () => {
    expect(matchTranscript(buildTask(), ['parlo io non parlo'])).toEqual({
      tokens: ['parlo', 'io', 'non'],
      unmatchedWords: ['parlo'],
    })
  })
})

describe('a word that fits several tiles', () => {
  it('takes the tile that continues the answer', () => {
    const task = buildTask({ answer: 'Anna è alta e bella' })

    expect(matchTranscript(task, ['Anna e alta è bella']).tokens).toEqual(task.answerTokens)
  })

  it('looks ahead when both tiles continue an accepted answer', () => {
    const task = buildTask({ answer: 'e lui è qui', alternatives: ['è qui e lui'] })

    expect(matchTranscript(task, ['e qui e lui']).tokens).toEqual(['è', 'qui', 'e', 'lui'])
  })

  it('prefers an answer tile to a distractor after an error', () => {
    const task = buildTask({ answer: 'loro hanno fame', distractors: 'noi anno' })

    expect(matchTranscript(task, ['noi anno fame']).tokens).toEqual(['noi', 'hanno', 'fame'])
  })

  it('keeps the written spelling when no tile continues an answer', () => {
    const task = buildTask({ answer: 'Anna è alta e bella' })

    expect(matchTranscript(task, ['bella e']).tokens).toEqual(['bella', 'e'])
  })
})

describe('unmatched words', () => {
  const task = buildTask({ answer: 'parlo italiano' })

  it.each([
    ['non parlo italiano', ['non']],
    ['Parlo, Marco, italiano!', ['Marco']],
    ['C’è parlo italiano', ['C’è']],
    ["parlo l'italiano", ["l'"]],
    ['parlo italiano 4:30.', ['4:30']],
    ['parlo italiano $', ['$']],
    ['parlo h italiano', ['h']],
    ['ну parlo italiano', ['ну']],
  ])('reports the extra words of "%s"', (transcript, unmatchedWords) => {
    expect(matchTranscript(task, [transcript])).toEqual({ tokens: ['parlo', 'italiano'], unmatchedWords })
  })
})

describe('alternatives', () => {
  it('keeps a wrong first alternative that has no unmatched words', () => {
    expect(matchTranscript(buildTask(), ['io non parli', 'io non parlo']).tokens).toEqual(['io', 'non', 'parli'])
  })

  it('takes the earliest complete alternative, even when a later one is correct', () => {
    const match = matchTranscript(buildTask(), ['io non Carlo', 'io non tarlo', 'io non parli', 'io non parlo'])

    expect(match).toEqual({ tokens: ['io', 'non', 'parli'], unmatchedWords: [] })
  })

  it('ignores an alternative that omits a word', () => {
    expect(matchTranscript(buildTask(), ['io non lo parlo', 'io non parlo']).unmatchedWords).toEqual(['lo'])
  })

  it('ignores an alternative that omits an elided word', () => {
    const task = buildTask({ answer: 'ho visto' })

    expect(matchTranscript(task, ["l'ho visto", 'ho visto']).unmatchedWords).toEqual(["l'"])
  })

  it.each([[[]], [['']], [[' … ']]])('returns an empty match for %j', (alternatives) => {
    expect(matchTranscript(buildTask(), alternatives)).toEqual({ tokens: [], unmatchedWords: [] })
  })
})

describe('arbitrary text', () => {
  const task = buildTask({ answer: "è l' una e un quarto e ho un' ora", distractors: 'sono le o lo' })
  const tileWords = [...task.answerTokens, ...task.distractors]
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(...tileWords, ...' .,:/€°-’'),
    fc.constantFrom(' ', ' alle ', ' ore ', ' meno ', 'constructor'),
    fc.nat(60).map(String),
    fc.maxSafeNat().map(String),
    fc.string({ unit: 'binary' }),
  )
  const alternativesArbitrary = fc.array(
    fc.array(fragmentArbitrary, { maxLength: 30 }).map((fragments) => fragments.join('')),
  )

  it('never throws', () => {
    const property = fc.property(alternativesArbitrary, (texts) => {
      expect(() => matchTranscript(task, texts)).not.toThrow()
    })

    fc.assert(property, { seed: 1, numRuns: 500 })
  })

  it('never uses a tile more often than the task has it', () => {
    const property = fc.property(alternativesArbitrary, (texts) => {
      const { tokens } = matchTranscript(task, texts)
      const countWord = (words, word) => words.filter((other) => other === word).length

      expect(tokens.filter((token) => countWord(tokens, token) > countWord(tileWords, token))).toEqual([])
    })

    fc.assert(property, { seed: 1, numRuns: 500 })
  })

  it('reports every surplus word of a huge ambiguous transcript', () => {
    const { tokens, unmatchedWords } = matchTranscript(task, ['e 1 '.repeat(50_000)])

    expect(tokens.length + unmatchedWords.length).toBe(100_000)
  })

  it.each(['e', '9', '1.'])('reports "%s" repeated without spaces as one word', (text) => {
    expect(matchTranscript(task, [text.repeat(100_000)]).unmatchedWords).toHaveLength(1)
  })
})
