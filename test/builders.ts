/** Returns a task whose `answer`, `alternatives` and `distractors` are given as space-separated tokens. */
export function buildTask({ answer = 'io non parlo', alternatives = [], distractors = 'parli no', ...fields } = {}) {
  return {
    id: '01-001',
    lessonId: 1,
    ruleId: '01-negation',
    form: 'negative',
    promptRu: 'Я не говорю.',
    explanationRu: '«Не» — это **non**.',
    answerTokens: answer.split(' '),
    altAnswers: alternatives.map((alternative) => alternative.split(' ')),
    distractors: distractors.split(' '),
    ...fields,
  }
}

export function buildTaskProgress(fields = {}) {
  return {
    taskId: '01-001',
    attempts: 1,
    correctCount: 1,
    streak: 1,
    mastered: false,
    lastSeenAt: '2027-01-01T12:00:00.000Z',
    ...fields,
  }
}

/** Returns a task progress map with one record per element of `fieldsList`. */
export function buildProgressMap(fieldsList) {
  return Object.fromEntries(fieldsList.map(buildTaskProgress).map((progress) => [progress.taskId, progress]))
}
