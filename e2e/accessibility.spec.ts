import { AxeBuilder } from '@axe-core/playwright'
import { expect, test } from '@playwright/test'
import { openScreenState, SCREEN_STATES } from './screenStates'

/** One state of each screen. A theme changes only colors, so the other states are scanned in Light alone. */
const MAIN_STATE_NAMES = [
  'home',
  'lesson',
  'lesson-words',
  'exercise-answering',
  'exercise-exit',
  'result-correct',
  'result-wrong',
  'summary',
  'review',
  'dictionary-word',
  'progress',
  'settings',
  'about',
  'feedback-too-short',
  'backup',
  'not-found',
]

const scans = [
  ...Object.keys(SCREEN_STATES).map((stateName) => [stateName, 'light']),
  ...['dark', 'sepia', 'green'].flatMap((theme) => MAIN_STATE_NAMES.map((stateName) => [stateName, theme])),
]

for (const [stateName, theme] of scans) {
  test(`${stateName} in ${theme} has no serious accessibility violation`, async ({ page }) => {
    await openScreenState(page, stateName, { theme, scenario: 'endless-speech' })

    const { violations } = await new AxeBuilder({ page }).analyze()

    const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect(seriousViolations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([])
  })
}
