import { createContext, use } from 'react'
import type { ScaledSize } from 'react-native'

export const MAX_CONTENT_WIDTH = 560
const PAGE_GUTTER = 16

export function createLayoutMetrics({ width, height, fontScale }: Omit<ScaledSize, 'scale'>) {
  return {
    fontScale,
    windowWidth: width,
    windowHeight: height,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * PAGE_GUTTER,
    /** A small phone: side-by-side parts get tighter. */
    isNarrow: width / fontScale < 360,
    /** Text is too large for the width to stand beside a picture or other text, so rows become columns. */
    isStacked: width / fontScale < 280,
    isShort: height / fontScale < 700,
    isTall: height / fontScale > 1050,
  }
}

/** Every text reads the metrics, so they share one subscription to the window's dimensions. */
export const LayoutMetricsContext = createContext(createLayoutMetrics({ width: 390, height: 844, fontScale: 1 }))

export function useLayoutMetrics() {
  return use(LayoutMetricsContext)
}
