import { formatDate } from '@/domain/dateText'
import { ANSWER_FORMS, formatCount } from '@/domain/plurals'

/** Returns the screen reader's label for a day in the chart or the calendar. */
export function describeDay(date: Date, answerCount: number): string {
  return `${formatDate(date, 'dayAndMonth')}: ${formatCount(answerCount, ANSWER_FORMS)}`
}
