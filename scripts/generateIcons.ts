/** Renders the app icons and the splash images in assets/ from the mascot. */
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { chromium } from '@playwright/test'
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium'

type ImageSpecification = {
  readonly fileName: string
  readonly sizeInPixels: number
  /** The mascot's width as a fraction of the image's. */
  readonly scale: number
  /** A CSS background. Without it the image is transparent. */
  readonly background?: string
  readonly svg: string
}

const ASSETS_DIRECTORY = path.join(__dirname, '../assets')
const MASCOT_SVG = readFileSync(path.join(ASSETS_DIRECTORY, 'mascot/resting.svg'), 'utf8')

/** Android tints a monochrome icon by its alpha channel, so the face is cut out of the silhouette. */
const SILHOUETTE_SVG = `
  <svg viewBox="0 0 120 120">
    <style>
      mask :is(path, ellipse):not([fill='none']) { fill: white; opacity: 1 }
      mask [stroke] { stroke: white }
      mask #face ellipse:not([fill='none']) { fill: black }
      mask #face [stroke] { stroke: black }
    </style>
    <mask id="silhouette">${MASCOT_SVG}</mask>
    <rect width="120" height="120" mask="url(#silhouette)" />
  </svg>`

// Android masks an adaptive icon to a circle of 61% of its width, and a splash image to a circle too.
const IMAGES: readonly ImageSpecification[] = [
  { fileName: 'icon.png', sizeInPixels: 1024, scale: 0.8, background: '#2bb4f5', svg: MASCOT_SVG },
  { fileName: 'adaptive-icon.png', sizeInPixels: 1024, scale: 0.48, svg: MASCOT_SVG },
  { fileName: 'monochrome-icon.png', sizeInPixels: 1024, scale: 0.48, svg: SILHOUETTE_SVG },
  { fileName: 'favicon.png', sizeInPixels: 48, scale: 1, svg: MASCOT_SVG },
  { fileName: 'splash-light.png', sizeInPixels: 1024, scale: 0.7, background: getDiscCss('#e2f4fe'), svg: MASCOT_SVG },
  { fileName: 'splash-dark.png', sizeInPixels: 1024, scale: 0.7, background: getDiscCss('#14324a'), svg: MASCOT_SVG },
]

function getDiscCss(color: string): string {
  return `radial-gradient(closest-side, ${color} 99.7%, transparent)`
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS)
  const page = await browser.newPage()

  for (const { fileName, sizeInPixels, scale, background = 'none', svg } of IMAGES) {
    await page.setViewportSize({ width: sizeInPixels, height: sizeInPixels })
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${scale * sizeInPixels}px">${svg}</div>
      </body>`)
    await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true })
  }
  await browser.close()
}

void generateIcons()
