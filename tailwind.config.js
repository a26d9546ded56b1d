const palettes = require('./src/theme/palettes.json')
const typeScale = require('./src/theme/typeScale.json')

/** `surfaceVariant` becomes the class suffix `surface-variant`, which reads the variable `--surfaceVariant`. */
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name.replace(/[A-Z]/g, '-$&').toLowerCase(), `var(--${name})`]),
)

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([name, size]) => [name, [`${size.fontSize}px`, `${size.lineHeight}px`]]),
)

module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // dev/ is a project root of its own that uses this file, so the paths are relative to the file.
  content: { relative: true, files: ['./src/**/*.tsx'] },
  theme: {
    colors,
    fontSize,
    // Android selects a custom font by family, not by weight.
    fontFamily: { regular: 'Nunito_600SemiBold', heavy: 'Nunito_800ExtraBold' },
    extend: {
      borderRadius: { card: '20px', sheet: '26px' },
      maxWidth: { content: '560px' },
    },
  },
}
