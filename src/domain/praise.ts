import type { Example } from './course'
import { createRandom, shuffleItems } from './random'

const PRAISES: readonly Example[] = [
  { textIt: 'Perfetto!', textRu: 'Отлично!' },
  { textIt: 'Giusto!', textRu: 'Верно!' },
  { textIt: 'Esatto!', textRu: 'Точно!' },
  { textIt: 'Benissimo!', textRu: 'Прекрасно!' },
  { textIt: 'Ottimo!', textRu: 'Превосходно!' },
  { textIt: 'Fantastico!', textRu: 'Здорово!' },
  { textIt: 'Evviva!', textRu: 'Ура!' },
  { textIt: 'Che bello!', textRu: 'Красота!' },
  { textIt: 'Proprio così!', textRu: 'Именно так!' },
  { textIt: 'Splendido!', textRu: 'Блестяще!' },
  { textIt: 'Magnifico!', textRu: 'Чудесно!' },
  { textIt: 'Avanti così!', textRu: 'Так держать!' },
]

/** Returns a function that cycles through all praises in an order chosen by `seed`, so none repeats in a row. */
export function createPraiseSequence(seed: string): () => Example {
  const praises = shuffleItems(PRAISES, createRandom(seed))
  let callCount = 0
  return function getNextPraise() {
    return praises[callCount++ % praises.length] as Example
  }
}
