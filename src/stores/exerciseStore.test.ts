import { course } from '@/content/course'
import { getTaskTotals } from '@/domain/taskProgress'
import { createTiles } from '@/domain/tiles'
import {
  answerTask,
  finishSession,
  getExerciseState,
  getOpenTask,
  getProgress,
  getSession,
  getUserData,
  launchLesson,
  pickTokens,
  playTasks,
  startLesson,
} from '@test/fixtures/appDriver'

let app
let task
let exerciseActions

beforeEach(async () => {
  app = await launchLesson()
  task = getOpenTask(app)
  exerciseActions = getExerciseState(app)
})

describe('auto-check', () => {
  it('checks a correct strip', () => {
    pickTokens(app, task.answerTokens)

    expect(getSession(app).results).toMatchObject([{ correct: true }])
  })

  it('checks a wrong strip that is as long as the answer', () => {
    pickTokens(app, task.answerTokens.with(0, task.distractors[0]))

    expect(getSession(app).results).toMatchObject([{ correct: false }])
  })

  it('waits while a wrong strip is shorter than the answer', () => {
    pickTokens(app, task.answerTokens.with(0, task.distractors[0]).slice(0, -1))

    expect(getSession(app).state).toBe('answering')
  })

  it('does not fire when it is switched off', () => {
    app.actions.updateSettings({ autoCheck: false })

    pickTokens(app, task.answerTokens)

    expect(getSession(app).state).toBe('answering')
  })

  it('checks a strip that becomes correct when a tile is returned', () => {
    exerciseActions.fillFromSpeech([task.distractors[0], ...task.answerTokens])

    exerciseActions.returnTile(getSession(app).picks[0])

    expect(getSession(app).results).toMatchObject([{ correct: true }])
  })

  it('waits when a strip is still wrong after a tile is returned', () => {
    exerciseActions.fillFromSpeech([...task.distractors, ...task.answerTokens])

    exerciseActions.undoPick()

    expect(getSession(app).state).toBe('answering')
  })
})

describe('undo', () => {
  it('removes the last pick', () => {
    app.actions.updateSettings({ autoCheck: false })
    const tileIds = createTiles(task).map((tile) => tile.id)
    for (const tileId of tileIds.slice(0, 3)) exerciseActions.pickTile(tileId)

    exerciseActions.undoPick()

    expect(getSession(app).picks).toEqual(tileIds.slice(0, 2))
  })

  it('returns false for an empty strip', () => {
    expect(exerciseActions.undoPick()).toBe(false)
  })

  it('returns false after the check', () => {
    answerTask(app)

    expect(exerciseActions.undoPick()).toBe(false)
  })
})

describe('a double tap', () => {
  it('reports only the first tap on a tile as a pick', () => {
    const { id } = createTiles(task).at(-1)

    expect([exerciseActions.pickTile(id), exerciseActions.pickTile(id)]).toEqual([true, false])
  })

  it('scores once', () => {
    answerTask(app)
    const progress = getProgress(app)

    exerciseActions.check()

    expect(getProgress(app)).toEqual(progress)
  })

  it('advances once', () => {
    answerTask(app)

    exerciseActions.advance()
    exerciseActions.advance()

    expect(getSession(app).index).toBe(1)
  })
})

it('ignores a tile id that the open task does not have', () => {
  exerciseActions.pickTile('xilofono#0')

  expect(getSession(app).picks).toEqual([])
})

it('records the score of a finished session', () => {
  playTasks(app, [false, false])
  finishSession(app)

  expect(getUserData(app).lessonProgress[1]).toMatchObject({ bestScore: 8, sessionsCompleted: 1 })
})

it('masters the first tasks in the third session', () => {
  const masteredCounts = [1, 2, 3].map(() => {
    startLesson(app)
    finishSession(app)
    return getTaskTotals(course.taskIds, getUserData(app).taskProgress).masteredCount
  })

  expect(masteredCounts).toEqual([0, 0, 7])
})

describe('a review session', () => {
  it('does not start without tasks', () => {
    expect(exerciseActions.start({ type: 'mistakes' })).toBe(false)
  })

  it('is not saved for resume', () => {
    playTasks(app, [false, false])
    const savedSessions = getUserData(app).session

    exerciseActions.start({ type: 'mistakes' })
    playTasks(app, [true])
    app.actions.leaveExercise()

    expect(getUserData(app).session).toEqual(savedSessions)
  })
})
