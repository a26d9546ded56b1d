import { buildTask } from '@test/builders'
import { matchTranscript } from './matchTranscript'

describe('numbers', () => {
  it.each([
    ['ho 23 anni', 'ho ventitré anni'],
    ['o ventitre anni', 'ho ventitré anni'],
    ['tu 6 a casa', 'tu sei a casa'],
    ['1 gatto', 'un gatto'],
    ['1 zaino', 'uno zaino'],
    ['1 mela', 'una mela'],
    ['1 amica', "un' amica"],
    ['21 anni', 'ventun anni'],
    ['20 anni', "vent' anni"],
    ['1.000', 'mille'],
    ['1,000', 'mille'],
    ['2 000', 'duemila'],
    ['2\u202f000', 'duemila'],
    ['1.000.000', 'un milione'],
    ['2 mila', 'duemila'],
    ['2mila', 'duemila'],
    ['venti tre', 'ventitré'],
    ['120', 'cento venti'],
    ['duemilatrecento', 'duemila trecento'],
    ['3,05', 'tre virgola zero cinque'],
    ['2,5', 'due e mezzo'],
    ['il 1° maggio', 'il primo maggio'],
    ['la 2ª volta', 'la seconda volta'],
    ['5-5 fa 0', 'cinque meno cinque fa zero'],
    ['2000km', 'duemila chilometri'],
    ['1/2 kg', 'mezzo chilo'],
    ['10%', 'dieci per cento'],
  ])('fills the tiles for "%s"', (transcript, answer) => {
    const task = buildTask({ answer, distractors: 'tre uno' })

    expect(matchTranscript(task, [transcript])).toEqual({ tokens: answer.split(' '), unmatchedWords: [] })
  })

  it.each([
    ['ho 24 anni', 'ho ventitré anni', '24'],
    ['ho 15 anni', 'ho tre anni', '15'],
    ['mangio le 14 mele', 'mangio le due mele', '14'],
    ['1,00', 'cento', '1,00'],
    ['1000000000000', 'mille', '1000000000000'],
  ])('does not read "%s" as "%s"', (transcript, answer, unmatchedWord) => {
    expect(matchTranscript(buildTask({ answer }), [transcript]).unmatchedWords).toEqual([unmatchedWord])
  })

  it('keeps the parts of a number that is mispronounced', () => {
    const task = buildTask({ answer: 'ventotto giorni', distractors: 'venti otto' })

    expect(matchTranscript(task, ['venti otto giorni']).tokens).toEqual(['venti', 'otto', 'giorni'])
  })
})

describe('prices', () => {
  it.each([
    ['costa 1.000 €', 'costa mille euro'],
    ['20€', 'venti euro'],
    ['€20', 'venti euro'],
    ['€ 20,00', 'venti euro'],
    ['20 EUR', 'venti euro'],
    ['1 €', 'un euro'],
    ['3,50 €', 'tre euro e cinquanta'],
    ['3,5 euro', 'tre euro e cinquanta'],
    ['€3.50', 'tre euro e cinquanta centesimi'],
    ['3,50 €', 'tre euro e mezzo'],
    ['0,50 €', 'cinquanta centesimi'],
    ['1.000,20 €', 'mille euro e venti'],
    ['2.000.000 €', 'due milioni di euro'],
  ])('reads "%s" as "%s"', (transcript, answer) => {
    const match = matchTranscript(buildTask({ answer }), [transcript])

    expect(match).toEqual({ tokens: answer.split(' '), unmatchedWords: [] })
  })

  it.each(['15,00', '3,50'])('does not read the price "%s €" as "tre euro"', (amount) => {
    expect(matchTranscript(buildTask({ answer: 'tre euro' }), [`${amount} €`]).unmatchedWords).toEqual([amount])
  })

  it('does not move the word "euro" that was spoken before the amount', () => {
    expect(matchTranscript(buildTask({ answer: 'venti euro' }), ['euro 20']).tokens).toEqual(['euro', 'venti'])
  })
})
