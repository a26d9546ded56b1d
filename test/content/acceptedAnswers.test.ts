import { alignAnswer } from '@/domain/alignment'
import { NO_MILESTONES } from '@/domain/learnerProgress'
import { addPick, checkPicks, createSession } from '@/domain/session'
import { getTileIdsForWords } from '@/domain/tiles'
import { getTileWord } from '@/domain/tokens'
import { createStores } from '@/stores/createStores'
import { createFakeServices } from '@test/fakes/createFakeServices'
import { getExerciseState, getSession, pickTokens } from '@test/fixtures/appDriver'
import { ACCEPTED_ANSWERS, SUBSTITUTED_ANSWERS } from './courseAnswers'

/** Taps the tiles of `tokens` in a session of `task` alone. Returns the verdict, or undefined without a check. */
function getVerdict({ task, tokens }, { autoCheck }) {
  const app = createStores(createFakeServices())
  const source = { type: 'rule', ruleId: task.ruleId }
  app.actions.updateSettings({ autoCheck })
  app.exerciseStore.setState({
    exercise: { source, session: createSession('1', [task.id]), milestones: NO_MILESTONES },
  })

  pickTokens(app, tokens)
  if (!autoCheck) getExerciseState(app).check()
  return getSession(app).results[0]?.correct
}

/** Skips the stores, whose scoring would take most of the time for this many cases. */
function isCorrectInSession({ task, tokens }) {
  const session = getTileIdsForWords(task, tokens.map(getTileWord)).reduce(addPick, createSession('1', [task.id]))
  return checkPicks(session, task).results[0].correct
}

function describeCase({ task, tokens }) {
  return `${task.id}: ${tokens.join(' ')}`
}

it.each([true, false])('accepts every accepted answer of every task when autoCheck is %s', (autoCheck) => {
  const rejectedAnswers = ACCEPTED_ANSWERS.filter((answer) => getVerdict(answer, { autoCheck }) !== true)

  expect(rejectedAnswers.map(describeCase)).toEqual([])
})

it('rejects every accepted answer with any one word replaced by a distractor', () => {
  expect(SUBSTITUTED_ANSWERS.filter(isCorrectInSession).map(describeCase)).toEqual([])
})

it('marks only the distractor as wrong when it replaces one word', () => {
  const wronglyMarked = SUBSTITUTED_ANSWERS.filter(({ task, tokens }) =>
    alignAnswer(task, tokens).marks.some(
      (mark) => mark.type !== 'gap' && (mark.type === 'wrong') !== task.distractors.includes(tokens[mark.index]),
    ),
  )

  expect(wronglyMarked.map(describeCase)).toEqual([])
})
