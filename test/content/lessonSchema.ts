import * as v from 'valibot'

function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.nonEmpty(),
    v.maxLength(maxLength),
    v.check((text) => text.split('**').length % 2 === 1, 'Unbalanced ** markup'),
    v.check((text) => !text.includes('’'), 'Expected a straight apostrophe'),
  )
}

const tokensSchema = v.pipe(
  v.array(v.pipe(v.string(), v.regex(/^[A-Za-z][a-zàèéìòù']*,?$|^è,?$/, 'Expected one Italian word'))),
  v.check((tokens) => !tokens.at(-1)?.endsWith(','), 'The last token ends in a comma'),
)

const ruleSchema = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^\d\d-[a-z0-9-]+$/)),
  titleRu: createTextSchema(36),
  textRu: createTextSchema(600),
  table: v.optional(v.array(v.strictTuple([createTextSchema(32), createTextSchema(44)]))),
  examples: v.pipe(
    v.array(v.strictObject({ textIt: createTextSchema(80), textRu: createTextSchema(80) })),
    v.nonEmpty(),
  ),
})

const taskSchema = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^\d\d-\d\d\d$/)),
  ruleId: v.string(),
  form: v.picklist(['affirmative', 'negative', 'interrogative']),
  promptRu: v.pipe(createTextSchema(80), v.regex(/[.?!]$/, 'Expected a final . ? or !')),
  hintRu: v.optional(createTextSchema(48)),
  answerTokens: tokensSchema,
  altAnswers: v.array(tokensSchema),
  distractors: tokensSchema,
  explanationRu: createTextSchema(160),
})

const lessonSchema = v.strictObject({
  id: v.pipe(v.number(), v.integer()),
  titleRu: createTextSchema(28),
  subtitleRu: createTextSchema(36),
  noteRu: createTextSchema(600),
  rules: v.array(ruleSchema),
  tasks: v.array(taskSchema),
})

/** Returns one message per schema violation, prefixed with the id of the task or rule that contains it. */
export function findSchemaDefects(lesson) {
  return (v.safeParse(lessonSchema, lesson).issues ?? []).map((issue) => {
    const ownerId = issue.path?.[1]?.value?.id ?? `lesson ${lesson.id}`
    return `${ownerId}: ${v.getDotPath(issue)}: ${issue.message}`
  })
}
