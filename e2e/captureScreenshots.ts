import { test } from '@playwright/test'
import { openScreenState, SCREEN_STATES } from './screenStates'

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } }
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20 } }
const TABLET = { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } }
/** Lets the score and the bars reach their values. */
const ANIMATION_DELAY_MS = 400

const VARIANTS = {
  light: { ...PHONE, parameters: { theme: 'light' } },
  dark: { ...PHONE, parameters: { theme: 'dark' } },
  sepia: { ...PHONE, parameters: { theme: 'sepia' } },
  green: { ...PHONE, parameters: { theme: 'green' } },
  small: { ...SMALL_PHONE, parameters: { theme: 'light' } },
  tablet: { ...TABLET, parameters: { theme: 'light' } },
  'large-text': { ...PHONE, parameters: { theme: 'light', fontScale: '2' } },
}

for (const [variantName, { viewport, insets, parameters }] of Object.entries(VARIANTS)) {
  for (const stateName of Object.keys(SCREEN_STATES)) {
    test(`${variantName}/${stateName}`, async ({ page }) => {
      await page.setViewportSize(viewport)
      const devTools = await page.context().newCDPSession(page)
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets })
      await openScreenState(page, stateName, parameters)
      await page.waitForTimeout(ANIMATION_DELAY_MS)
      await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` })
    })
  }
}
