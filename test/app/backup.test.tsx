import { screen } from 'expo-router/testing-library'
import { serializeBackup } from '@/stores/storage/backupFile'
import { LEARNERS } from '../../dev/learners'
import { getLessonCard, getStoredValue, launchApp, NOW, restartApp } from './harness/app'
import { doubleTapElement, getButton, getHeading, getText, queryButton, tapButton } from './harness/gestures'

const url = '/backup'
const ACTIVE_LEARNER = LEARNERS.active(NOW)
const BACKUP_TEXT = serializeBackup({ exportedAt: NOW, progress: ACTIVE_LEARNER })

async function pickFile({ fileExchange }, text) {
  fileExchange.pickedText = text
  await tapButton('Выбрать файл')
}

describe('export', () => {
  it('shares one file, named by the date', async () => {
    const { fileExchange } = await launchApp({ url })

    await tapButton('Сохранить копию')

    expect(fileExchange.sharedFiles).toMatchObject([{ fileName: 'parolino-2027-01-14.json' }])
  })

  it('shares a file that restores the progress after a reset', async () => {
    const services = await launchApp({ url: '/settings', ...ACTIVE_LEARNER })
    await tapButton('Резервная копия')
    await tapButton('Сохранить копию')
    await tapButton('Назад')
    await tapButton('Сбросить весь прогресс')
    await tapButton('Сбросить')

    await tapButton('Резервная копия')
    await pickFile(services, services.fileExchange.sharedFiles[0].text)
    await tapButton('Заменить')

    for (const [key, value] of Object.entries(ACTIVE_LEARNER)) expect(getStoredValue(services, key)).toEqual(value)
  })

  it('opens one share sheet on a double tap', async () => {
    const { fileExchange } = await launchApp({ url })
    jest.spyOn(fileExchange, 'shareFile').mockReturnValue(new Promise(() => {}))

    await doubleTapElement(getButton('Сохранить копию'))

    expect(fileExchange.shareFile).toHaveBeenCalledTimes(1)
  })

  it('reports a failure to share', async () => {
    const { fileExchange } = await launchApp({ url })
    fileExchange.isFailing = true

    await tapButton('Сохранить копию')

    expect(getHeading('Копия не сохранилась')).toBeOnTheScreen()
  })
})

describe('import', () => {
  it('shows what the file holds', async () => {
    const services = await launchApp({ url })

    await pickFile(services, BACKUP_TEXT)

    expect(getText(screen.getByLabelText('Заменить прогресс?'))).toMatch(/14 января 2027.*71пройдено49освоено/)
  })

  it('changes nothing on «Отмена»', async () => {
    await pickFile(await launchApp({ url }), BACKUP_TEXT)

    await tapButton('Отмена')

    expect(getText(screen.root)).toContain('0пройдено0освоено')
  })

  it('confirms the replacement with a toast', async () => {
    await pickFile(await launchApp({ url }), BACKUP_TEXT)

    await tapButton('Заменить')

    expect(screen.getByText('Прогресс восстановлен')).toBeOnTheScreen()
  })

  it('restores a reformatted file with a byte order mark and CRLF', async () => {
    const services = await launchApp({ url })
    await pickFile(services, `\ufeff${JSON.stringify(JSON.parse(BACKUP_TEXT), null, 4).replaceAll('\n', '\r\n')}`)

    await tapButton('Заменить')
    await restartApp(services)

    expect(getLessonCard(1)).toHaveAccessibleName(/Освоено 42 из 60/)
  })

  it('shows no message when the picker is cancelled', async () => {
    const services = await launchApp({ url })

    await pickFile(services, null)

    expect(getHeading('Резервная копия')).toBeOnTheScreen()
    expect(queryButton('Понятно')).toBeNull()
  })

  it('reports a file that cannot be read', async () => {
    const services = await launchApp({ url })
    services.fileExchange.isFailing = true

    await pickFile(services, BACKUP_TEXT)

    expect(getHeading('Файл не открылся')).toBeOnTheScreen()
  })

  it.each([
    ['Файл пустой', ''],
    ['Это не копия Parolino', '{"shopping":["pane"]}'],
    ['Файл обрезан или изменён', BACKUP_TEXT.slice(0, -100)],
    ['Копия из новой версии', BACKUP_TEXT.replace('"schemaVersion":1', '"schemaVersion":999')],
    ['Копия повреждена', BACKUP_TEXT.replace('"attempts":3', '"attempts":"3"')],
    ['Файл слишком большой', BACKUP_TEXT.padEnd(5 * 1024 * 1024 + 1)],
  ])('says «%s» and writes nothing', async (title, text) => {
    const services = await launchApp({ url, ...ACTIVE_LEARNER })

    await pickFile(services, text)

    expect(getHeading(title)).toBeOnTheScreen()
    await tapButton('Понятно')
    expect(services.keyValueStore.operations.filter((operation) => operation.type !== 'get')).toEqual([])
  })
})
