import { joinTranscripts } from './joinTranscripts'

it('returns the first result unchanged', () => {
  expect(joinTranscripts([], ['io parlo', 'io Carlo'])).toEqual(['io parlo', 'io Carlo'])
})

it('joins alternatives with the same index', () => {
  expect(joinTranscripts(['ho', 'o'], ['fame', 'fama'])).toEqual(['ho fame', 'o fama'])
})

it('pads the shorter list with its best alternative', () => {
  expect(joinTranscripts(['ho'], ['fame', 'fama'])).toEqual(['ho fame', 'ho fama'])
})

it('does not repeat earlier words that the later result contains', () => {
  expect(joinTranscripts(['Sono le'], ['sono le due'])).toEqual(['sono le due'])
})

it('keeps an earlier word that is only a prefix of the next word', () => {
  expect(joinTranscripts(['a'], ['Anna'])).toEqual(['a Anna'])
})
