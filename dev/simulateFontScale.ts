import { Dimensions } from 'react-native'
import { TYPE_SCALE } from '@/theme/typography'

/** A browser has no system font scale. This reports one to the layout and enlarges the text as a phone would. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return
  const getDimensions = Dimensions.get
  Dimensions.get = (dimension) => ({ ...getDimensions(dimension), fontScale })

  const rules = Object.entries(TYPE_SCALE).map(([variant, { fontSize, lineHeight, maxScale }]) => {
    const scale = Math.min(fontScale, maxScale)
    const selector = variant === 'body' ? '.text-body, input, textarea' : `.text-${variant}`
    return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important }`
  })
  document.head.appendChild(document.createElement('style')).textContent = rules.join('\n')
}
