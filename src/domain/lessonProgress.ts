export type LessonProgress = {
  readonly lessonId: number
  readonly bestScore: number
  readonly sessionsCompleted: number
  readonly updatedAt: string
}

/** Holds the lessons with a completed session, by lesson id. */
export type LessonProgressMap = Readonly<Record<string, LessonProgress>>

export function applySessionScore(
  progress: Pick<LessonProgress, 'lessonId'> & Partial<LessonProgress>,
  score: number,
  completedAt: Date,
): LessonProgress {
  const { lessonId, bestScore = 0, sessionsCompleted = 0 } = progress
  return {
    lessonId,
    bestScore: Math.max(bestScore, score),
    sessionsCompleted: sessionsCompleted + 1,
    updatedAt: completedAt.toISOString(),
  }
}
