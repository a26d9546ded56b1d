import { readFileSync } from 'node:fs'
import path from 'node:path'
import { loadModule } from 'hunspell-asm'
import { getAcceptedAnswers } from '@/domain/answer'
import { removeMarkup } from '@/domain/markup'
import { isElided, joinTokens } from '@/domain/tokens'
import allowlist from './spellingAllowlist.json'

const WORD = /\p{L}+(?:['-]\p{L}+)*'?/gu
/** An ending or a stem that a rule quotes, such as -iamo or parl-, is not a word. */
const AFFIX = /(?<!\p{L})-[\p{L}'-]+|[\p{L}']+-(?!\p{L})/gu
const GENDER_ABBREVIATION = /(?<!\p{L})[мж]\. р\./gu
const CYRILLIC_LETTER = /\p{Script=Cyrillic}/u

function loadDictionary(factory, packageName) {
  const directory = path.dirname(require.resolve(packageName))
  const [affixPath, wordListPath] = ['index.aff', 'index.dic'].map((fileName) =>
    factory.mountBuffer(readFileSync(path.join(directory, fileName)), `${packageName}-${fileName}`),
  )
  return factory.create(affixPath, wordListPath)
}

/** Returns a function that lists the misspelled Italian and Russian words of a text. */
export async function createSpellChecker() {
  const factory = await loadModule()
  const italian = loadDictionary(factory, 'dictionary-it')
  const russian = loadDictionary(factory, 'dictionary-ru')

  function isSpelledCorrectly(word) {
    if (allowlist.includes(word) || allowlist.includes(word.toLowerCase())) return true
    const dictionary = CYRILLIC_LETTER.test(word) ? russian : italian
    if (dictionary.spell(word)) return true
    if (word.includes('-')) return word.split('-').every(isSpelledCorrectly)
    // The dictionary lists an elided word only together with a following word.
    return isElided(word) && ['amica', 'amico', 'ho', 'è'].some((nextWord) => italian.spell(word + nextWord))
  }

  return function findMisspellings(text) {
    const words = removeMarkup(text).replace(AFFIX, ' ').replace(GENDER_ABBREVIATION, ' ').match(WORD) ?? []
    return words.filter((word) => !isSpelledCorrectly(word))
  }
}

function getRuleTexts(rule) {
  return [rule.titleRu, rule.textRu, ...(rule.table ?? []).flat(), ...rule.examples.flatMap(Object.values)]
}

function getTaskTexts(task) {
  const sentences = getAcceptedAnswers(task).map(joinTokens)
  return [task.promptRu, task.hintRu ?? '', task.explanationRu, ...sentences, ...task.distractors]
}

function reportMisspellings(findMisspellings, ownerId, texts) {
  return [...new Set(texts.flatMap(findMisspellings))].map((word) => `${ownerId}: misspelled "${word}"`)
}

export function findLessonMisspellings(findMisspellings, lesson) {
  return [
    ...reportMisspellings(findMisspellings, `lesson ${lesson.id}`, [lesson.titleRu, lesson.subtitleRu, lesson.noteRu]),
    ...lesson.rules.flatMap((rule) => reportMisspellings(findMisspellings, rule.id, getRuleTexts(rule))),
    ...lesson.tasks.flatMap((task) => reportMisspellings(findMisspellings, task.id, getTaskTexts(task))),
  ]
}

export function findGlossaryMisspellings(findMisspellings, glossary) {
  return glossary.flatMap(({ lemma, glossRu, forms }) =>
    reportMisspellings(findMisspellings, lemma, [lemma, glossRu, ...Object.values(forms)]),
  )
}
