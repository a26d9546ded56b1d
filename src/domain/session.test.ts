import { buildCheckedSession, buildTask, buildTaskIds } from '@test/builders'
import { isAnswerCorrect } from './answer'
import {
  adaptTask,
  addPick,
  advanceSession,
  checkPicks,
  createSession,
  getCurrentTaskId,
  getScore,
  removePick,
  replacePicks,
  resumeSession,
} from './session'

const task = buildTask({ answer: 'io non parlo', alternatives: ['non parlo'] })
const taskIds = buildTaskIds(3)

function pickTiles(...tileIds) {
  return tileIds.reduce(addPick, createSession('session', taskIds))
}

describe('picking', () => {
  it('appends tiles in tap order', () => {
    expect(pickTiles('parlo#0', 'io#0').picks).toEqual(['parlo#0', 'io#0'])
  })

  it('ignores a second tap on a tile', () => {
    expect(pickTiles('io#0', 'io#0').picks).toEqual(['io#0'])
  })

  it('returns only the tapped one of two tiles with the same word', () => {
    expect(removePick(pickTiles('la#0', 'porta#0', 'la#1'), 'la#1').picks).toEqual(['la#0', 'porta#0'])
  })
})

describe('checking', () => {
  it('records the verdict and the given words', () => {
    expect(checkPicks(pickTiles('io#0', 'parlo#0'), task)).toMatchObject({
      state: 'checked',
      results: [{ taskId: task.id, correct: false, given: ['io', 'parlo'] }],
    })
  })

  it('accepts "non parlo" with "io" left in the pool', () => {
    expect(getScore(checkPicks(pickTiles('non#0', 'parlo#0'), task))).toBe(1)
  })

  it.each([
    ['la#0', 'la#1'],
    ['la#1', 'la#0'],
  ])('accepts the tiles of a repeated word in the order %s, %s', (firstId, secondId) => {
    const session = pickTiles(firstId, 'apre#0', secondId, 'mamma#0')

    expect(getScore(checkPicks(session, buildTask({ answer: 'la apre la mamma' })))).toBe(1)
  })

  it.each(['parlo#0', 'parli#0'])('gives the same verdict after %s is picked, undone and picked again', (tileId) => {
    const session = pickTiles('non#0', tileId)

    expect(checkPicks(addPick(removePick(session, tileId), tileId), task)).toEqual(checkPicks(session, task))
  })
})

describe('advancing', () => {
  it('opens the next task with an empty strip', () => {
    const session = advanceSession(buildCheckedSession([true], taskIds))

    expect(session).toMatchObject({ state: 'answering', index: 1, picks: [] })
  })

  it('finishes after the last task', () => {
    expect(advanceSession(buildCheckedSession([true, true, true], taskIds)).state).toBe('finished')
  })
})

describe('a transition that does not apply', () => {
  const checkedSession = buildCheckedSession([true], taskIds)
  const finishedSession = advanceSession(buildCheckedSession([true, true, true], taskIds))

  it.each([
    ['checking an empty strip', pickTiles(), (session) => checkPicks(session, task)],
    ['returning an unpicked tile', pickTiles('io#0'), (session) => removePick(session, 'non#0')],
    ['advancing before the check', pickTiles('io#0'), advanceSession],
    ['picking after the check', checkedSession, (session) => addPick(session, 'io#0')],
    ['returning a tile after the check', checkedSession, (session) => removePick(session, 'parlo#0')],
    ['replacing the strip after the check', checkedSession, (session) => replacePicks(session, [])],
    ['checking twice', checkedSession, (session) => checkPicks(session, task)],
    ['picking after the end', finishedSession, (session) => addPick(session, 'io#0')],
    ['advancing after the end', finishedSession, advanceSession],
  ])('returns the same object for %s', (_, session, applyTransition) => {
    expect(applyTransition(session)).toBe(session)
  })
})

describe('resuming', () => {
  const secondTaskSession = addPick(advanceSession(buildCheckedSession([true], taskIds)), 'io#0')

  function resumeWithoutTasks(session, ...removedIds) {
    return resumeSession(session, (id) => (removedIds.includes(id) ? undefined : buildTask({ id })))
  }

  it('keeps the task, strip and results of a session saved while answering', () => {
    expect(resumeWithoutTasks(secondTaskSession)).toEqual(secondTaskSession)
  })

  it('opens the next task of a session saved after a check', () => {
    expect(resumeWithoutTasks(buildCheckedSession([true], taskIds))).toMatchObject({
      state: 'answering',
      index: 1,
      picks: [],
    })
  })

  it('finishes a session saved after its last check', () => {
    expect(resumeWithoutTasks(buildCheckedSession([true, false, true], taskIds)).state).toBe('finished')
  })

  it('drops the result of a removed task', () => {
    expect(resumeWithoutTasks(secondTaskSession, '01-001').results).toEqual([])
  })

  it('stays on the open task when an earlier task was removed', () => {
    expect(getCurrentTaskId(resumeWithoutTasks(secondTaskSession, '01-001'))).toBe('01-002')
  })

  it('opens the next task with an empty strip when the open task was removed', () => {
    expect(resumeWithoutTasks(secondTaskSession, '01-002')).toMatchObject({
      taskIds: ['01-001', '01-003'],
      index: 1,
      picks: [],
    })
  })

  it('drops a picked tile that the task no longer has', () => {
    expect(resumeWithoutTasks(pickTiles('gatto#0', 'io#0')).picks).toEqual(['io#0'])
  })

  it('returns null when every task was removed', () => {
    expect(resumeWithoutTasks(secondTaskSession, ...taskIds)).toBeNull()
  })
})

it.each([
  ['listening', false],
  ['due', true],
])('decides in a %s session that accepting an alternative is %s', (type, expected) => {
  expect(isAnswerCorrect(adaptTask(task, { type }), ['non', 'parlo'])).toBe(expected)
})
