/** Returns course text without its `**bold**` markup. */
export function removeMarkup(text: string): string {
  return text.replaceAll('**', '')
}
