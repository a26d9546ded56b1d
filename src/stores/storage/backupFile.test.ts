import backupJson from '@test/fixtures/schemaVersion1/backup.json'
import { STORED_USER_DATA, STORED_VALUES } from '@test/fixtures/storedData'
import { getBackupFileName, parseBackup, readBackup, serializeBackup } from './backupFile'
import { PROGRESS_KEYS } from './userData'

const backup = { exportedAt: new Date(backupJson.exportedAt), progress: backupJson.progress }
const compactText = JSON.stringify(backupJson)
const indentedText = JSON.stringify(backupJson, null, '\t')

function reverseKeys(_, value) {
  return value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value
}

function replaceFields(fields) {
  return JSON.stringify({ ...backupJson, ...fields })
}

it('names the file by the local day of the export', () => {
  expect(getBackupFileName(new Date(2027, 0, 5, 23, 59))).toBe('parolino-2027-01-05.json')
})

it('exports the progress without the settings and the feedback draft', () => {
  expect(serializeBackup({ ...backup, progress: STORED_USER_DATA })).toBe(compactText)
})

it.each([
  ['a byte order mark', `\uFEFF${compactText}`],
  ['indentation', indentedText],
  ['CRLF line endings', `${indentedText}\n`.replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(backupJson, reverseKeys)],
])('reads a file with %s', (_, text) => {
  expect(parseBackup(text)).toEqual({ backup })
})

it.each([
  ['no content', '', 'empty'],
  ['only a byte order mark and a line break', '\uFEFF\r\n', 'empty'],
  ['plain text', 'Список покупок', 'notBackup'],
  ['image data', '\uFFFDPNG\r\n\u001a\n\0\0', 'notBackup'],
  ['a JSON array', '[1, 2]', 'notBackup'],
  ['JSON null', 'null', 'notBackup'],
  ['another format name', replaceFields({ format: 'other-backup' }), 'notBackup'],
  ['a stored value', STORED_VALUES.taskProgress, 'notBackup'],
  ['a newer schemaVersion', replaceFields({ schemaVersion: 2, progress: 'new format' }), 'newerVersion'],
  ['a schemaVersion that was never released', replaceFields({ schemaVersion: 0 }), 'damaged'],
  ['a schemaVersion written as text', replaceFields({ schemaVersion: '1' }), 'damaged'],
  ['an invalid export time', replaceFields({ exportedAt: 'yesterday' }), 'damaged'],
  ['no progress', replaceFields({ progress: undefined }), 'damaged'],
  ['one invalid record', compactText.replace('"bestScore":9', '"bestScore":99'), 'damaged'],
])('rejects a file with %s', (_, text, error) => {
  expect(parseBackup(text)).toEqual({ error })
})

it.each(PROGRESS_KEYS)('rejects a file without %s as damaged', (key) => {
  const text = replaceFields({ progress: { ...backup.progress, [key]: undefined } })

  expect(parseBackup(text)).toEqual({ error: 'damaged' })
})

it('rejects a file that is cut off anywhere after its format name as truncated', () => {
  const minLength = '{"format":"parolino-backup'.length
  const prefixes = Array.from(compactText, (_, length) => compactText.slice(0, length)).slice(minLength)

  expect(new Set(prefixes.map((prefix) => parseBackup(prefix).error))).toEqual(new Set(['truncated']))
})

describe('the size limit', () => {
  const maxSizeInBytes = 5 * 1024 * 1024

  it.each([
    [maxSizeInBytes, { backup }],
    [maxSizeInBytes + 1, { error: 'tooLarge' }],
  ])('is applied to a file of %i bytes', async (sizeInBytes, expected) => {
    expect(await readBackup({ sizeInBytes, readText: async () => compactText })).toEqual(expected)
  })

  it('is applied before the file is read', async () => {
    const readText = jest.fn()

    await readBackup({ sizeInBytes: maxSizeInBytes + 1, readText })

    expect(readText).not.toHaveBeenCalled()
  })
})
