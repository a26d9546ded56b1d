import * as v from 'valibot'
import { DEFAULT_SETTINGS, THEME_CHOICES } from '@/domain/settings'
import { createFakeServices, type FakeServices } from '@test/fakes/createFakeServices'
import { BrowserKeyValueStore } from './browserKeyValueStore'
import { createStoredValues } from './createStoredValues'
import { SCENARIOS } from './scenarios'

const seedParametersSchema = v.object({
  learner: v.optional(v.picklist(['fresh', 'active', 'veteran']), 'fresh'),
  theme: v.optional(v.picklist(THEME_CHOICES), DEFAULT_SETTINGS.theme),
  /** Task ids, separated by commas. */
  tasks: v.optional(v.string()),
  /** Names of boolean settings to invert, separated by commas. */
  toggle: v.optional(v.string(), ''),
})

function seedStorage(parameters: URLSearchParams, now: Date): void {
  const { learner, theme, tasks, toggle } = v.parse(seedParametersSchema, Object.fromEntries(parameters))
  const toggledEntries = Object.entries(DEFAULT_SETTINGS)
    .filter(([name]) => toggle.split(',').includes(name))
    .map(([name, value]) => [name, !value] as const)
  const settings = { ...Object.fromEntries(toggledEntries), theme }
  const storedValues = createStoredValues({ learnerName: learner, settings, taskIds: tasks?.split(',') }, now)
  for (const [key, value] of Object.entries(storedValues)) window.sessionStorage.setItem(key, value)
}

/** Builds the fakes that the URL's `parameters` describe. A tab is seeded once, so a reload keeps its progress. */
export function createPreviewServices(parameters: URLSearchParams): FakeServices {
  const fakes = createFakeServices()
  if (window.sessionStorage.length === 0) seedStorage(parameters, fakes.clock.getCurrentTime())
  const services = { ...fakes, keyValueStore: new BrowserKeyValueStore() }

  const transcript = parameters.get('say')
  if (transcript) services.recognizer.onListen = () => services.recognizer.emitInterim(transcript)
  for (const name of parameters.getAll('scenario')) {
    const applyScenario = SCENARIOS[name]
    if (!applyScenario)
      throw new Error(`Unknown scenario "${name}", expected one of ${Object.keys(SCENARIOS).join(', ')}`)
    applyScenario(services)
  }
  return services
}
