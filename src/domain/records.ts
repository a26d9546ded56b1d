export function omitKeys<Value>(
  record: Readonly<Record<string, Value>>,
  keys: readonly (string | number)[],
): Record<string, Value> {
  const omittedKeys = new Set(keys.map(String))
  return Object.fromEntries(Object.entries(record).filter(([key]) => !omittedKeys.has(key)))
}
