import { fireEvent, screen, within } from 'expo-router/testing-library'
import * as fc from 'fast-check'
import { buildProgressMap } from '@test/builders'
import { launchApp } from './harness/app'
import { getButton, getHeading, getText, tapButton, tapElement, tapRadio, typeText } from './harness/gestures'

const url = '/dictionary'
const SEARCH_LABEL = 'Поиск слова'

/** Returns the rows that the virtualized list has rendered. Only they are expandable. */
function getRows() {
  return screen.queryAllByRole('button').filter((button) => button.props.accessibilityState?.expanded !== undefined)
}

function getHeadwords() {
  return getRows().map((row) => getText(within(row).getAllByText(/./)[0]))
}

async function launchSearch(query, options = {}) {
  const services = await launchApp({ url, ...options })
  await typeText(SEARCH_LABEL, query)
  return services
}

describe('search', () => {
  it.each([
    ['perche', 'perché'],
    ['PERCHÉ', 'perché'],
    ['c’e', 'esserci'],
    ['еще', 'ancora'],
    ['parliamo', 'parlare'],
  ])('finds `%s` as `%s` first', async (query, headword) => {
    await launchSearch(query)

    expect(getHeadwords()[0]).toBe(headword)
  })

  it('finds both meanings of the homograph `sei`', async () => {
    await launchSearch('sei')

    expect(getHeadwords().slice(0, 2).sort()).toEqual(['essere', 'sei'])
  })

  it('says that nothing matches', async () => {
    await launchSearch('xyz')

    expect(getHeading('Ничего не нашлось')).toBeOnTheScreen()
  })

  it('returns to all words from a search without a match', async () => {
    await launchSearch('xyz')

    await tapButton('Показать все слова')

    expect(getHeadwords()[0]).toBe('a')
  })

  it('shows words or the empty state for arbitrary text', async () => {
    await launchApp({ url })
    const field = screen.getByLabelText(SEARCH_LABEL)

    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        fireEvent.changeText(field, query)
        return screen.queryByText('Ничего не нашлось') !== null || getRows().length > 0
      }),
      { seed: 1, numRuns: 25 },
    )
  })
})

describe('filters', () => {
  const taskProgress = buildProgressMap([{ taskId: '01-003' }])

  it('lists only the words of answered tasks under «Пройденные»', async () => {
    await launchApp({ url, taskProgress })

    await tapRadio('Пройденные')

    expect(getHeadwords().sort()).toEqual(['Anna', 'cantare'])
  })

  it('says what will appear under «Пройденные» on a fresh install', async () => {
    await launchApp({ url })

    await tapRadio('Пройденные')

    expect(getHeading('Пока пусто')).toBeOnTheScreen()
  })

  it('widens a search without a match to the whole dictionary', async () => {
    await launchSearch('ancora', { taskProgress })
    await tapRadio('Пройденные')

    await tapButton('Искать во всём словаре')

    expect(getHeadwords()).toEqual(['ancora'])
  })

  it('groups words under their first lesson', async () => {
    await launchSearch('parliamo')

    await tapRadio('По урокам')

    expect(getText(getHeading(/^Урок /))).toBe('Урок 1. Глаголы на -are')
  })
})

describe('a word', () => {
  it('is spoken with its article', async () => {
    const { speaker } = await launchSearch('acqua')

    await tapButton("Прослушать: l'acqua")

    expect(speaker.getSpokenTexts()).toEqual(["l'acqua"])
  })

  it('opens to its forms and to sentences from the course, each with audio', async () => {
    const { speaker } = await launchSearch('parlare')

    await tapElement(getRows()[0])
    await tapElement(screen.getByText('parliamo'))
    await tapButton('Прослушать: Tu parli italiano.')

    expect(speaker.getSpokenTexts()).toEqual(['parliamo', 'Tu parli italiano.'])
  })

  it('has examples of its own meaning when it is a homograph', async () => {
    await launchSearch('шесть')

    await tapElement(getRows()[0])

    expect(getButton('Прослушать: Non posso venire alle sei.')).toBeOnTheScreen()
    expect(screen.queryByText('Ты дома?')).toBeNull()
  })
})

it('opens «Слова урока» with only the words of that lesson', async () => {
  await launchApp({ url: '/lessons/1' })

  await tapButton('Слова урока')

  expect(getHeading('Слова урока 1')).toBeOnTheScreen()
  expect(getHeadwords()).toContain("l'acquario")
  expect(getHeadwords()).not.toContain("l'acqua")
})
