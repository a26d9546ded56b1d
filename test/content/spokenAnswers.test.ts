import { getAcceptedAnswers, isAnswerCorrect } from '@/domain/answer'
import { matchTranscript } from '@/domain/transcript/matchTranscript'
import { ACCEPTED_ANSWERS, SUBSTITUTED_ANSWERS } from './courseAnswers'
import { FORMAT_NAMES, formatShiftedTimes, formatTranscript } from './transcriptFormats'

/** Declared apart from the matcher's own key, so that a defect there cannot exempt a distractor from the test. */
function getPronunciation(tokens) {
  return tokens
    .join(' ')
    .toLowerCase()
    .normalize('NFD')
    .replace(/\bh|[\p{M}', ]/gu, '')
    .replaceAll('emezza', 'emezzo')
}

function isHomophoneOfAnswer({ task, tokens }) {
  return getAcceptedAnswers(task).map(getPronunciation).includes(getPronunciation(tokens))
}

function isCorrect({ task, transcript }) {
  return isAnswerCorrect(task, matchTranscript(task, [transcript]).tokens)
}

function hasUnmatchedWords({ task, transcript }) {
  return matchTranscript(task, [transcript]).unmatchedWords.length > 0
}

function describeCase({ task, transcript }) {
  return `${task.id}: ${transcript}`
}

it.each(FORMAT_NAMES)('accepts every answer of the course written as %s', (formatName) => {
  const cases = ACCEPTED_ANSWERS.map(({ task, tokens }) => ({
    task,
    transcript: formatTranscript(task, tokens, formatName),
  }))

  const rejectedCases = cases.filter((spokenCase) => !isCorrect(spokenCase) || hasUnmatchedWords(spokenCase))

  expect(rejectedCases.map(describeCase)).toEqual([])
})

it.each(['punctuated text', 'digits and a trailing euro sign'])(
  'rejects every answer with a differently sounding distractor written as %s',
  (formatName) => {
    const cases = SUBSTITUTED_ANSWERS.filter((answer) => !isHomophoneOfAnswer(answer)).map(({ task, tokens }) => ({
      task,
      transcript: formatTranscript(task, tokens, formatName),
    }))

    expect(cases.filter(isCorrect).map(describeCase)).toEqual([])
  },
)

it.each([-60, -5, 15, 60])('rejects every clock time that is off by %i minutes', (offsetMinutes) => {
  const cases = ACCEPTED_ANSWERS.map(({ task, tokens }) => ({
    task,
    transcript: formatShiftedTimes(task, tokens, offsetMinutes),
  })).filter(({ transcript }) => /\d:\d/.test(transcript))

  expect(cases.length).toBeGreaterThan(0)
  expect(cases.filter(isCorrect).map(describeCase)).toEqual([])
})
