export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** React Native's FormData reads a file from its description. */
export function filePart(file: LocalFile): Promise<Blob> {
  return Promise.resolve(file as unknown as Blob);
}
