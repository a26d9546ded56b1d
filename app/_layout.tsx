export { RootLayout as default } from '@/features/shell/RootLayout'
export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/RenderErrorScreen'

/** A deep link opens above the tabs, so that going back leads to the lesson list. */
export const unstable_settings = { anchor: '(tabs)' }
