import { getDocumentAsync } from 'expo-document-picker'
import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'
import type { FileExchange, PickedFile } from '../fileExchange'

const JSON_MIME_TYPE = 'application/json'

export function createDeviceFileExchange(): FileExchange {
  // A browser has no file system to share from.
  return { shareFile: Platform.OS === 'web' ? downloadFile : shareFile, pickFile }
}

async function shareFile(fileName: string, text: string): Promise<void> {
  // Android shares only file:// URIs. The file stays in the cache, because the receiving app may read it after
  // `shareAsync` resolves.
  const file = new File(Paths.cache, fileName)
  file.write(text)
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE })
}

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: JSON_MIME_TYPE }))
  link.download = fileName
  link.click()
  URL.revokeObjectURL(link.href)
}

async function pickFile(): Promise<PickedFile | null> {
  // Messengers and cloud drives often report a JSON file as application/octet-stream, so a filter would hide it.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false })
  const asset = assets?.[0]
  if (!asset) return null

  // `asset.file` exists only in a browser. `asset.size` is not used, because an Android provider may omit it.
  const file = asset.file ?? new File(asset.uri)
  return {
    sizeInBytes: file.size,
    // On iOS `file.text()` guesses the encoding and rejects for a binary file.
    readText: async () => new TextDecoder().decode(await file.arrayBuffer()),
  }
}
