import { lessons } from '@/content/course'
import { EMPTY_PROGRESS } from '@/domain/learnerProgress'
import { createTiles, getWords } from '@/domain/tiles'
import { joinTokens } from '@/domain/tokens'
import { answerTask, getExerciseState, getOpenTask, getSession, startLesson } from '@test/fixtures/appDriver'
import { getVoiceState } from '@test/fixtures/voiceDriver'
import { addHours } from 'date-fns/addHours'
import * as fc from 'fast-check'

/** Wraps around, so that any `index` selects an item. */
function selectItem(items, index) {
  return items[index % items.length]
}

export function selectLesson(index) {
  return selectItem(lessons.slice(0, 2), index)
}

function getTranscript(task, index) {
  const sentence = joinTokens(task.answerTokens)
  return selectItem([sentence, `xilofono ${sentence}`, joinTokens(getWords(createTiles(task)).reverse()), ''], index)
}

/** Returns an action that does nothing without an exercise. */
function createTaskAction(runWithTask) {
  return (app, index) => getSession(app) && runWithTask(app, index, getOpenTask(app))
}

/** Each action takes the app and an arbitrary natural number that selects its argument. */
const ACTIONS = {
  startLesson: (app, index) => startLesson(app, selectLesson(index).id),
  resumeLesson: (app, index) => getExerciseState(app).resume(selectLesson(index).id),
  startReview: (app, index) =>
    getExerciseState(app).start({ type: selectItem(['due', 'mistakes', 'listening'], index) }),
  pickTile: createTaskAction((app, index, task) =>
    getExerciseState(app).pickTile(selectItem(createTiles(task), index).id),
  ),
  returnTile: createTaskAction((app, index) =>
    getExerciseState(app).returnTile(selectItem(getSession(app).picks, index)),
  ),
  pressBackButton: (app) => getExerciseState(app).undoPick() || app.actions.leaveExercise(),
  undoPick: (app) => getExerciseState(app).undoPick(),
  checkAnswer: (app) => getExerciseState(app).check(),
  answerTask: createTaskAction((app, index) => answerTask(app, index % 4 !== 0)),
  advanceSession: (app) => getExerciseState(app).advance(),
  speakAndAdvance: (app) => app.speechStore.getState().speak('Ciao!', { onEnd: getExerciseState(app).advance }),
  toggleMicrophone: (app) => void getVoiceState(app).toggleListening(),
  emitInterim: createTaskAction((app, index, task) => app.services.recognizer.emitInterim(getTranscript(task, index))),
  emitTranscript: createTaskAction((app, index, task) =>
    app.services.recognizer.finish({ type: 'transcript', alternatives: [getTranscript(task, index)] }),
  ),
  failRecognition: (app, index) =>
    app.services.recognizer.finish({ type: selectItem(['silence', 'cancelled', 'denied', 'unavailable'], index) }),
  runTimers: () => jest.runOnlyPendingTimers(),
  changeClock({ services: { clock } }, index) {
    clock.currentTime = addHours(clock.currentTime, selectItem([1, 24, 72, -30], index))
  },
  leaveExercise: (app) => app.actions.leaveExercise(),
  enterBackground: (app) => app.actions.enterBackground(),
  enterForeground: (app) => app.actions.enterForeground(),
  changeSettings: (app, index) => app.actions.updateSettings({ autoCheck: index % 2 === 0 }),
  resetLesson: (app, index) => app.actions.resetLesson(selectLesson(index)),
  resetProgress: (app) => app.actions.replaceProgress(EMPTY_PROGRESS),
}

/** Uniform choice would rarely finish a session, so these actions also come as whole runs. */
const ACTION_RUNS = [
  ['pickTile', 'pickTile'],
  ['answerTask', 'advanceSession'],
  [...Array(4).fill(['answerTask', 'advanceSession']).flat(), 'answerTask'],
  ['toggleMicrophone', 'emitTranscript'],
  ['restartApp', 'resumeLesson'],
]

const namesArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...Object.keys(ACTIONS), 'restartApp').map((name) => [name]), weight: 3 },
  { arbitrary: fc.constantFrom(...ACTION_RUNS), weight: 1 },
)

/** Yields lists of `[name, index]`. `restartApp` replaces the app, so the caller runs it, not `runAction`. */
export function createSequenceArbitrary(maxLength) {
  return fc
    .array(fc.tuple(namesArbitrary, fc.nat(11)), { maxLength, size: 'max' })
    .map((runs) => runs.flatMap(([names, index]) => names.map((name) => [name, index])))
}

export function runAction(app, name, index) {
  ACTIONS[name](app, index)
}
