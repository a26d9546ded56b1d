/**
 * Checks the generated native projects and the release bundles, without the Android SDK or Xcode. Run it after
 * `expo export -p android -p ios --source-maps --output-dir dist/native`.
 */
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { XML, type AndroidManifest } from 'expo/config-plugins'

type Manifest = Partial<AndroidManifest['manifest']>
type ExpoModules = { modules: { projects: { sourceDir: string }[] }[] }
type ReactNativeConfig = {
  reactNativePath: string
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>
}

const ROOT_DIRECTORY = path.join(__dirname, '..')
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets']
const MANIFEST_PATH = 'src/main/AndroidManifest.xml'

/** Permissions with the protection level "normal". Any permission that is not listed counts as dangerous. */
const NORMAL_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
]

/** Android 11 and later hide speech engines, recognizers and mail apps unless `<queries>` names their actions. */
const REQUIRED_QUERY_ACTIONS = [
  'android.intent.action.TTS_SERVICE',
  'android.speech.RecognitionService',
  'android.intent.action.SENDTO',
]

function runTool(args: string[], workingDirectory = ROOT_DIRECTORY): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1' }
  return execFileSync('npx', ['--no', '--', ...args], { cwd: workingDirectory, env, encoding: 'utf8', stdio: 'pipe' })
}

function runPrebuild(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true })
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'))
  runTool(['expo', 'prebuild', '--no-install'], projectDirectory)
}

function checkPermissionTexts(projectDirectory: string): void {
  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/Parolino/Info.plist'), 'utf8')
  const entries = [...infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)]
    .map(([, key, text = '']) => ({ key, text }))
    // A build phase of expo-dev-launcher removes its local network text from release builds.
    .filter(({ text }) => !text.startsWith('Expo Dev Launcher'))

  assert.deepEqual(entries.map(({ key }) => key).sort(), [
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ])
  for (const { key, text } of entries) {
    assert.match(text, /^\p{Script=Cyrillic}\P{Script=Latin}+$/u, `${key} is not Russian: "${text}"`)
  }
}

function listLibraryManifestPaths(): string[] {
  const runAutolinking = (command: string) => runTool(['expo-modules-autolinking', command, '-p', 'android', '--json'])
  const { modules }: ExpoModules = JSON.parse(runAutolinking('resolve'))
  const { reactNativePath, dependencies }: ReactNativeConfig = JSON.parse(runAutolinking('react-native-config'))

  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ]
    .map((sourceDirectory) => path.join(sourceDirectory, MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath))
}

async function readManifest(manifestPath: string): Promise<Manifest> {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath })
  return manifest as Manifest
}

/** Applies the rule of Gradle's manifest merger: the union of all permissions, without those that the app removes. */
function checkAndroidPermissions(appManifest: Manifest, libraryManifests: Manifest[]): void {
  const removedPermissions = (appManifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name'])
  const dangerousPermissions = [appManifest, ...libraryManifests]
    .flatMap((manifest) => [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])])
    .map(({ $ }) => $['android:name'])
    .filter((name) => !removedPermissions.includes(name) && !NORMAL_PERMISSIONS.includes(name))

  assert.deepEqual([...new Set(dangerousPermissions)], ['android.permission.RECORD_AUDIO'])
}

function checkAndroidQueries(manifests: Manifest[]): void {
  const actionNames = manifests
    .flatMap((manifest) => manifest.queries ?? [])
    .flatMap((query) => query.intent ?? [])
    .flatMap((intent) => intent.action ?? [])
    .map(({ $ }) => $['android:name'])

  for (const name of REQUIRED_QUERY_ACTIONS) assert.ok(actionNames.includes(name), `No manifest queries ${name}`)
}

function checkBundleSources(platform: 'android' | 'ios'): void {
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/native/_expo/static/js', platform)
  assert.ok(existsSync(bundleDirectory), `${bundleDirectory} does not exist; run the native export first`)

  // Each source is a path from the project root, with a leading slash.
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources)

  // Without this assertion, a missing map or another path format would pass the next one.
  assert.ok(
    sources.includes('/src/services/device/createDeviceServices.ts'),
    `The source maps in ${bundleDirectory} do not list the device services`,
  )
  const forbiddenSources = sources.filter((source) => /^\/(dev|test)\//.test(source))
  assert.ok(forbiddenSources.length === 0, `The ${platform} bundle contains ${forbiddenSources.join(', ')}`)
}

async function checkNativeBuild(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'parolino-prebuild-'))
  try {
    runPrebuild(projectDirectory)
    checkPermissionTexts(projectDirectory)

    const appManifest = await readManifest(path.join(projectDirectory, 'android/app', MANIFEST_PATH))
    const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readManifest))
    checkAndroidPermissions(appManifest, libraryManifests)
    checkAndroidQueries([appManifest, ...libraryManifests])
  } finally {
    rmSync(projectDirectory, { recursive: true })
  }

  checkBundleSources('android')
  checkBundleSources('ios')
  console.log('The native projects and bundles passed all checks.')
}

void checkNativeBuild()
