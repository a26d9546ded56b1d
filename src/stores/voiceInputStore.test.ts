import { getPickedWords } from '@/domain/session'
import { joinTokens } from '@/domain/tokens'
import {
  answerTask,
  getExerciseState,
  getOpenTask,
  getSession,
  getUserData,
  launchLesson,
  pickTokens,
} from '@test/fixtures/appDriver'
import { finishListening, getVoiceState, speakAnswer, tapMicrophone } from '@test/fixtures/voiceDriver'

jest.useFakeTimers()

let app
let recognizer
let task
let sentence
let wrongSentence

beforeEach(async () => {
  app = await launchLesson()
  recognizer = app.services.recognizer
  task = getOpenTask(app)
  sentence = joinTokens(task.answerTokens)
  wrongSentence = joinTokens(task.answerTokens.with(0, task.distractors[0]))
})

describe('a transcript', () => {
  it('replaces the strip', async () => {
    pickTokens(app, [task.distractors[0]])

    await speakAnswer(app, task.distractors[1])

    expect(getPickedWords(getSession(app), task)).toEqual([task.distractors[1]])
  })

  it('is checked when every word has a tile', async () => {
    await speakAnswer(app, sentence)

    expect(getSession(app).results).toMatchObject([{ correct: true }])
  })

  it('is not checked with auto-check off', async () => {
    app.actions.updateSettings({ autoCheck: false })

    await speakAnswer(app, sentence)

    expect(getSession(app).state).toBe('answering')
  })

  it('is not replaced by a later alternative that is correct', async () => {
    await speakAnswer(app, wrongSentence, sentence)

    expect(getSession(app).results).toMatchObject([{ correct: false }])
  })

  it('earns the achievement for a spoken answer', async () => {
    await speakAnswer(app, sentence)

    expect(getUserData(app).achievements).toHaveProperty('spokenAnswer')
  })

  it('does not make a tapped answer count as spoken', async () => {
    await speakAnswer(app, task.answerTokens[0])

    pickTokens(app, task.answerTokens)

    expect(getUserData(app).achievements).toEqual({})
  })
})

describe('a transcript with an unmatched word', () => {
  beforeEach(() => speakAnswer(app, `xilofono ${sentence}`))

  it('reports that word', () => {
    expect(getVoiceState(app).status).toEqual({ type: 'recognized', unmatchedWords: ['xilofono'] })
  })

  it('is not checked automatically', () => {
    expect(getSession(app).state).toBe('answering')
  })

  it.each(['silence', 'unavailable', 'cancelled'])('is not checked when the next attempt ends as %s', async (type) => {
    await tapMicrophone(app)

    await finishListening(app, { type })

    expect(getSession(app).state).toBe('answering')
  })
})

describe.each([
  [{ type: 'silence' }, 'silence'],
  [{ type: 'transcript', alternatives: ['…'] }, 'silence'],
  [{ type: 'unavailable' }, 'unavailable'],
  [{ type: 'cancelled' }, 'idle'],
])('the outcome %j', (outcome, expectedStatus) => {
  it(`sets the status ${expectedStatus}`, async () => {
    await tapMicrophone(app)

    await finishListening(app, outcome)

    expect(getVoiceState(app).status.type).toBe(expectedStatus)
  })

  it('leaves the session unchanged', async () => {
    pickTokens(app, [task.distractors[0]])
    const session = getSession(app)
    await tapMicrophone(app)

    await finishListening(app, outcome)

    expect(getSession(app)).toEqual(session)
  })

  it('keeps the tiles and auto-check usable', async () => {
    await tapMicrophone(app)
    await finishListening(app, outcome)

    pickTokens(app, task.answerTokens)

    expect(getSession(app).state).toBe('checked')
  })
})

describe('tiles tapped while listening', () => {
  beforeEach(async () => {
    await tapMicrophone(app)
    pickTokens(app, task.answerTokens)
  })

  it('are not checked automatically', () => {
    expect(getSession(app).state).toBe('answering')
  })

  it('are checked when listening ends in silence', async () => {
    await finishListening(app, { type: 'silence' })

    expect(getSession(app).state).toBe('checked')
  })
})

it('ignores a transcript that arrives on the next task', async () => {
  recognizer.abort = () => {}
  await tapMicrophone(app)
  answerTask(app)
  getExerciseState(app).advance()

  await finishListening(app, { type: 'transcript', alternatives: [joinTokens(getOpenTask(app).answerTokens)] })

  expect(getSession(app)).toMatchObject({ index: 1, picks: [] })
})
