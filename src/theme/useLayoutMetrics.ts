import { useWindowDimensions } from 'react-native'

const MAX_CONTENT_WIDTH = 560
const PAGE_GUTTER = 16

export function useLayoutMetrics() {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    fontScale,
    windowHeight: height,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * PAGE_GUTTER,
    /** A small phone: side-by-side parts get tighter. */
    isNarrow: width / fontScale < 360,
    /** Text is too large for the width to stand beside a picture or other text, so rows become columns. */
    isStacked: width / fontScale < 280,
    isShort: height / fontScale < 700,
  }
}
