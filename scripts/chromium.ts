import { execFileSync } from 'node:child_process'

/** Returns `CHROMIUM_PATH`, or else the `chromium` on PATH. Playwright's own browser download is not used. */
function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
}

/** Keeps Chromium from contacting its maker's services. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
}
