import { buildTask } from '@test/builders'
import { isAnswerCorrect } from '../answer'
import { matchTranscript } from './matchTranscript'

const distractors = 'sono le alle uno'

describe('clock times', () => {
  it.each([
    ['Sono le 3:30', 'sono le tre e mezza'],
    ['sono le 15.30', 'sono le tre e mezza'],
    ['sono le 3,30', 'sono le tre e mezza'],
    ['sono le 03:30', 'sono le tre e mezza'],
    ['sono le 3 e 30', 'sono le tre e mezza'],
    ['sono le tre e 30', 'sono le tre e mezza'],
    ['sono le 3 e mezzo', 'sono le tre e mezza'],
    ['sono le 3 è mezzo', 'sono le tre e mezza'],
    ['sono le 3:00 e mezzo', 'sono le tre e mezza'],
    ['sono le 3 e ½', 'sono le tre e mezza'],
    ['sono le ore 15:30', 'sono le tre e mezza'],
    ['sono le 15:30', 'sono le quindici e trenta'],
    ['sono le 4:05', 'sono le quattro e cinque'],
    ['sono le 6 e 1/4', 'sono le sei e un quarto'],
    ['sono le 7:45', 'sono le otto meno un quarto'],
    ['sono le 7:45', 'sono le sette e tre quarti'],
    ['sono le 19:45', 'sono le otto meno un quarto'],
    ['sono le 8 meno 15', 'sono le otto meno un quarto'],
    ['sono le 8 - 1/4', 'sono le otto meno un quarto'],
    ['alle 19 ceniamo', 'alle sette ceniamo'],
    ['alle ore 7', 'alle sette'],
    ['dalle 9:00 alle 17:00', 'dalle nove alle cinque'],
    ["è l'1", "è l' una"],
    ["è l'1:15", "è l' una e un quarto"],
    ['è le 13:15', "è l' una e un quarto"],
    ['sono le 13:15', "è l' una e un quarto"],
    ['alle 13 e 30', "all' una e mezza"],
    ['sono le 12:45', "è l' una meno un quarto"],
    ['sono le 12:45', 'è mezzogiorno e tre quarti'],
    ["all'1:55", 'alle due meno cinque'],
    ['alle 1:55', 'alle due meno cinque'],
    ['è 12:00', 'è mezzogiorno'],
    ['sono le 12', 'è mezzogiorno'],
    ['sono le 12', 'sono le dodici'],
    ['alle 12:00', 'a mezzogiorno'],
    ['è mezzogiorno e mezza', 'è mezzogiorno e mezzo'],
    ['a 00:00', 'a mezzanotte'],
    ['dopo le 24', 'dopo mezzanotte'],
    ['non sono ancora le 00:00', 'non è ancora mezzanotte'],
    ['alle 23:45', 'a mezzanotte meno un quarto'],
  ])('reads "%s" as "%s"', (transcript, answer) => {
    const match = matchTranscript(buildTask({ answer, distractors }), [transcript])

    expect(match).toEqual({ tokens: answer.split(' '), unmatchedWords: [] })
  })

  it.each([
    ['sono le 4:30', 'sono le tre e mezza'],
    ['sono le 3:15', 'sono le tre e mezza'],
    ['sono le tre e trenta', 'sono le tre e mezza'],
    ['sono le quindici e mezza', 'sono le tre e mezza'],
    ['è le 3:30', 'sono le tre e mezza'],
    ['sono 3:30', 'sono le tre e mezza'],
    ['sono le 3:30', 'sono le tre'],
    ['sono le 3', 'sono le quindici'],
    ['sono le 8:45', 'sono le otto meno un quarto'],
    ['sono le 8:15', 'sono le otto meno un quarto'],
    ['sono le 7 e 45', 'sono le otto meno un quarto'],
    ['sono le 1', "è l' una"],
    ['sono le 1:15', "è l' una e un quarto"],
    ["sono l'1", "è l' una"],
    ['alle 1:00', "all' una"],
    ['sono le dodici', 'è mezzogiorno'],
    ['sono le mezzogiorno', 'è mezzogiorno'],
    ['è le 12:00', 'è mezzogiorno'],
    ['alle 00:00', 'a mezzogiorno'],
    ['alle 12:00', 'a mezzanotte'],
    ['un chilo e mezza', 'un chilo e mezzo'],
  ])('does not accept "%s" for "%s"', (transcript, answer) => {
    const task = buildTask({ answer, distractors })

    expect(isAnswerCorrect(task, matchTranscript(task, [transcript]).tokens)).toBe(false)
  })

  it('reports an "ore" that precedes an hour in words', () => {
    expect(matchTranscript(buildTask({ answer: 'alle sette' }), ['alle ore sette']).unmatchedWords).toEqual(['ore'])
  })
})
