export async function filePart({ uri, name, type }: { uri: string; name: string; type: string }): Promise<Blob> {
  const bytes = await (await fetch(uri)).blob();
  return new File([bytes], name, { type });
}
