import { min } from 'date-fns/min'
import { createEmptyCard, fsrs, Rating, State, type Card } from 'ts-fsrs'

/** The part of an FSRS card that scheduling without short-term steps depends on. */
export type ReviewCard = {
  readonly dueAt: string
  readonly reviewedAt: string
  readonly stability: number
  readonly difficulty: number
}

/** By task id. */
export type ReviewCardMap = Readonly<Record<string, ReviewCard>>

const MAX_INTERVAL_DAYS = 365

function toFsrsCard(card: ReviewCard, answeredAt: Date): Card {
  return {
    ...createEmptyCard(card.dueAt),
    state: State.Review,
    stability: card.stability,
    difficulty: card.difficulty,
    // ts-fsrs throws on a negative elapsed time, which a clock that was set back would give.
    last_review: min([card.reviewedAt, answeredAt]),
  }
}

/** Returns the card after one checked answer. `card` is undefined for a task's first answer. */
export function scheduleReview(card: ReviewCard | undefined, isCorrect: boolean, answeredAt: Date): ReviewCard {
  const scheduler = fsrs({ enable_short_term: false, maximum_interval: MAX_INTERVAL_DAYS })
  const currentCard = card ? toFsrsCard(card, answeredAt) : createEmptyCard(answeredAt)
  const { due, stability, difficulty } = scheduler.next(
    currentCard,
    answeredAt,
    isCorrect ? Rating.Good : Rating.Again,
  ).card
  return { dueAt: due.toISOString(), reviewedAt: answeredAt.toISOString(), stability, difficulty }
}
