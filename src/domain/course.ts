export type SentenceForm = 'affirmative' | 'negative' | 'interrogative'

export type Task = {
  /** Stored in learners' progress: never renumber or reuse an id. */
  readonly id: string
  readonly lessonId: number
  readonly ruleId: string
  readonly form: SentenceForm
  readonly promptRu: string
  readonly hintRu?: string
  readonly answerTokens: readonly string[]
  readonly altAnswers: readonly (readonly string[])[]
  readonly distractors: readonly string[]
  readonly explanationRu: string
}

export type Example = { readonly textIt: string; readonly textRu: string }

export type Rule = {
  readonly id: string
  readonly titleRu: string
  readonly textRu: string
  /** Each row has two cells: a label and an Italian form. */
  readonly table?: readonly (readonly string[])[]
  readonly examples: readonly Example[]
}

export type Lesson = {
  readonly id: number
  readonly titleRu: string
  readonly subtitleRu: string
  readonly noteRu: string
  readonly rules: readonly Rule[]
  readonly taskIds: readonly string[]
}

export type GlossaryEntry = {
  readonly lemma: string
  /** The definite article of a noun. */
  readonly article?: string
  readonly glossRu: string
  /** Maps a tile word to its translation. */
  readonly forms: Readonly<Record<string, string>>
}

export type Course = {
  readonly lessons: readonly Lesson[]
  readonly tasks: readonly Task[]
  readonly taskIds: readonly string[]
}
