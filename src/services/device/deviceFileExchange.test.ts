import { getDocumentAsync } from 'expo-document-picker'
import { shareAsync } from 'expo-sharing'
import { createDeviceFileExchange } from './deviceFileExchange'

const mockBytesByUri = new Map()

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/')
    }
    get size() {
      return mockBytesByUri.get(this.uri).length
    }
    write(text) {
      mockBytesByUri.set(this.uri, Buffer.from(text))
    }
    async arrayBuffer() {
      return new Uint8Array(mockBytesByUri.get(this.uri)).buffer
    }
  },
}))

const fileExchange = createDeviceFileExchange()

/** The asset has no `size`, as from an Android provider that omits it. */
function pickFileWithBytes(bytes) {
  const uri = 'file:///cache/DocumentPicker/picked'
  mockBytesByUri.set(uri, bytes)
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'picked' }] })
  return fileExchange.pickFile()
}

beforeEach(() => {
  jest.resetAllMocks()
  mockBytesByUri.clear()
})

describe('shareFile', () => {
  it('shares a file URI with the JSON type', async () => {
    await fileExchange.shareFile('backup.json', '{}')

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/backup.json', { mimeType: 'application/json' })
  })

  it('writes the file before it opens the share sheet', async () => {
    let sharedText
    shareAsync.mockImplementation(async (uri) => (sharedText = mockBytesByUri.get(uri).toString()))

    await fileExchange.shareFile('backup.json', '{"word":"città"}')

    expect(sharedText).toBe('{"word":"città"}')
  })

  it('rejects when the share sheet fails', async () => {
    shareAsync.mockRejectedValue(new Error('Another share request is being processed'))

    await expect(fileExchange.shareFile('backup.json', '{}')).rejects.toThrow('Another share request')
  })
})

describe('pickFile', () => {
  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null })

    expect(await fileExchange.pickFile()).toBeNull()
  })

  it('offers files of any type', async () => {
    await pickFileWithBytes(Buffer.from('{}'))

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }))
  })

  it('measures the file when the picker reports no size', async () => {
    const file = await pickFileWithBytes(Buffer.from('урок'))

    expect(file.sizeInBytes).toBe(8)
  })

  it('decodes the file as UTF-8', async () => {
    const file = await pickFileWithBytes(Buffer.from('урок è 🍋'))

    expect(await file.readText()).toBe('урок è 🍋')
  })

  it('decodes a binary file with replacement characters', async () => {
    const file = await pickFileWithBytes(Buffer.from([0xff, 0x41]))

    expect(await file.readText()).toBe('\ufffdA')
  })
})
