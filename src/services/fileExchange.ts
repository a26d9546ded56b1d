export type PickedFile = {
  readonly sizeInBytes: number
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>
}

/** Both methods reject when the system call fails, and must not be called while another call is pending. */
export type FileExchange = {
  /** Offers a JSON file with the content `text` through the system share sheet. */
  shareFile(fileName: string, text: string): Promise<void>
  /** Opens the system file picker for a file of any type. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>
}
