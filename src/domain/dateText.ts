import type { Day, Month } from 'date-fns'
import { ru } from 'date-fns/locale/ru'

function getMonthName(date: Date, context: 'formatting' | 'standalone'): string {
  return ru.localize.month(date.getMonth() as Month, { width: 'wide', context })
}

/** The locale is used directly, because date-fns's `format` also bundles English and every pattern. */
const FORMATTERS = {
  /** пн */
  weekday: (date: Date) => ru.localize.day(date.getDay() as Day, { width: 'short' }),
  /** 31 января */
  dayAndMonth: (date: Date) => `${date.getDate()} ${getMonthName(date, 'formatting')}`,
  /** январь 2027 */
  monthAndYear: (date: Date) => `${getMonthName(date, 'standalone')} ${date.getFullYear()}`,
  /** 31 января 2027 года */
  fullDate: (date: Date) => `${date.getDate()} ${getMonthName(date, 'formatting')} ${date.getFullYear()} года`,
}

export function formatDate(date: Date, formatName: keyof typeof FORMATTERS): string {
  return FORMATTERS[formatName](date)
}
