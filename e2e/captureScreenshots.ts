import { test } from '@playwright/test'
import { openScreenState, SCREEN_STATES } from './screenStates'

const PHONE = { width: 390, height: 844 }
/** Lets the score and the bars reach their values. */
const ANIMATION_TIMEOUT_MS = 600

const VARIANTS = {
  light: { viewport: PHONE, parameters: { theme: 'light' } },
  dark: { viewport: PHONE, parameters: { theme: 'dark' } },
  sepia: { viewport: PHONE, parameters: { theme: 'sepia' } },
  green: { viewport: PHONE, parameters: { theme: 'green' } },
  small: { viewport: { width: 320, height: 568 }, parameters: { theme: 'light' } },
  tablet: { viewport: { width: 820, height: 1180 }, parameters: { theme: 'light' } },
  'large-text': { viewport: PHONE, parameters: { theme: 'light', fontScale: '2' } },
}

for (const [variantName, { viewport, parameters }] of Object.entries(VARIANTS)) {
  for (const stateName of Object.keys(SCREEN_STATES)) {
    test(`${variantName}/${stateName}`, async ({ page }) => {
      await page.setViewportSize(viewport)
      await openScreenState(page, stateName, parameters)
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
      await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` })
    })
  }
}
