const { readdirSync } = require('node:fs')
const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

/** A layer may import only the layers listed for it. */
const ALLOWED_IMPORTS = {
  'src/domain': [],
  'src/content': ['src/domain'],
  'src/theme': ['src/domain'],
  'src/services': ['src/domain'],
  'src/components': ['src/domain', 'src/theme'],
  'src/stores': ['src/domain', 'src/content', 'src/services'],
  'src/features': ['src/domain', 'src/content', 'src/theme', 'src/services', 'src/components', 'src/stores'],
  app: ['src/features'],
}

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: layer,
  from: [...Object.keys(ALLOWED_IMPORTS), 'src/services/device'].filter(
    (path) => !path.startsWith(layer) && !allowedLayers.includes(path),
  ),
  message: 'Imports run one way: routes, features, stores and components, services, content and theme, domain.',
}))

const featureNames = readdirSync(`${__dirname}/src/features`)
const featureZones = featureNames.map((name) => ({
  target: featureNames.filter((otherName) => otherName !== name).map((otherName) => `src/features/${otherName}`),
  from: `src/features/${name}`,
  except: ['./index.ts'],
  message: 'Import another feature through its index.ts.',
}))

const standInZone = {
  target: ['index.ts', 'app', 'src'],
  from: ['dev', 'test', 'e2e'],
  message: 'The app does not import stand-ins: an entry point passes them in.',
}

const deviceLibraries = {
  group: [
    '@react-native-async-storage/*',
    'expo-clipboard',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-intent-launcher',
    'expo-mail-composer',
    'expo-sharing',
    'expo-speech',
    'expo-speech-recognition',
  ],
  message: 'Only src/services/device imports a device library.',
}

const reactLibraries = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'zustand'],
  message: 'The domain is free of React.',
}

const TEST_FILES = ['**/*.test.{ts,tsx}']

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, standInZone] },
      ],
      'no-restricted-imports': ['error', { patterns: [deviceLibraries] }],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not have it.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
          message: 'NativeWind drops a function style on the phone.',
        },
        {
          selector: 'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
          message: "NativeWind does not resolve className on Reanimated's views.",
        },
      ],
    },
  },
  { files: ['src/services/device/**'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [deviceLibraries, reactLibraries] }] },
  },
])
