import { format } from 'date-fns/format'
import { ru } from 'date-fns/locale/ru'

const PATTERNS = {
  /** пн */
  weekday: 'EEEEEE',
  /** 31 января */
  dayAndMonth: 'd MMMM',
  /** январь 2027 */
  monthAndYear: 'LLLL y',
  /** 31 января 2027 года */
  fullDate: "d MMMM y 'года'",
}

export function formatDate(date: Date, patternName: keyof typeof PATTERNS): string {
  return format(date, PATTERNS[patternName], { locale: ru })
}
