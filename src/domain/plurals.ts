/** The forms that follow 1, 2 and 5. */
type PluralForms = readonly [one: string, few: string, many: string]

export const PHRASE_FORMS: PluralForms = ['фраза', 'фразы', 'фраз']
export const DAY_FORMS: PluralForms = ['день', 'дня', 'дней']
export const ANSWER_FORMS: PluralForms = ['ответ', 'ответа', 'ответов']

/** Hermes has no plural rules in `Intl`. */
export function selectPluralForm(count: number, [one, few, many]: PluralForms): string {
  const lastDigit = count % 10
  const isTeen = count % 100 >= 11 && count % 100 <= 14
  if (isTeen || lastDigit === 0 || lastDigit > 4) return many
  return lastDigit === 1 ? one : few
}

export function formatCount(count: number, forms: PluralForms): string {
  return `${count} ${selectPluralForm(count, forms)}`
}
