import { enterBackground, enterForeground } from './harness/device'
import { launchSession } from './harness/exercise'
import { getButton, getHeading, tapButton } from './harness/gestures'

const MICROPHONE_LABEL = 'Ответить голосом'
const REFUSED_MICROPHONE_LABEL = 'Ответить голосом: нет доступа'

function presetPermission(permission) {
  return ({ recognizer }) => (recognizer.permission = permission)
}

describe('permission', () => {
  it('is requested on the first tap and not before', async () => {
    const { recognizer } = await launchSession()
    expect(recognizer.permissionRequestCount).toBe(0)

    await tapButton(MICROPHONE_LABEL)

    expect(recognizer.permissionRequestCount).toBe(1)
  })

  it('greys the microphone when denied, and links to the system settings', async () => {
    const { recognizer } = await launchSession({ configureServices: presetPermission('blocked') })

    await tapButton(REFUSED_MICROPHONE_LABEL)
    await tapButton('Открыть настройки')

    expect(recognizer.settingsOpenCount).toBe(1)
  })

  it('restores the microphone after it was granted in the system settings', async () => {
    const { recognizer } = await launchSession({ configureServices: presetPermission('blocked') })

    await enterBackground()
    recognizer.permission = 'granted'
    await enterForeground()

    expect(getButton(MICROPHONE_LABEL)).toBeOnTheScreen()
  })

  it('explains a restriction', async () => {
    await launchSession({ configureServices: presetPermission('restricted') })

    await tapButton(REFUSED_MICROPHONE_LABEL)

    expect(getHeading('Голосовой ввод запрещён')).toBeOnTheScreen()
  })
})
