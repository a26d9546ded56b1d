import type { FileExchange, PickedFile } from '@/services/fileExchange'

export class FakeFileExchange implements FileExchange {
  readonly sharedFiles: { fileName: string; text: string }[] = []
  /** The content of the file that the user picks. With null the user cancels. */
  pickedText: string | null = null
  isFailing = false

  async shareFile(fileName: string, text: string): Promise<void> {
    if (this.isFailing) throw new Error('Scripted failure of shareFile')
    this.sharedFiles.push({ fileName, text })
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.isFailing) throw new Error('Scripted failure of pickFile')
    const text = this.pickedText
    return text === null ? null : { sizeInBytes: new TextEncoder().encode(text).length, readText: async () => text }
  }
}
