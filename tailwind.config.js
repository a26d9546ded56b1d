const palettes = require('./src/theme/palettes.json')

/** `surfaceVariant` becomes the class suffix `surface-variant`, which reads the variable `--surfaceVariant`. */
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name.replace(/[A-Z]/g, '-$&').toLowerCase(), `var(--${name})`]),
)

module.exports = {
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // dev/ is a project root of its own that uses this file, so the paths are relative to the file.
  content: { relative: true, files: ['./src/**/*.tsx'] },
  theme: {
    colors,
    extend: {
      borderRadius: { card: '20px', sheet: '26px' },
      maxWidth: { content: '560px' },
    },
  },
}
