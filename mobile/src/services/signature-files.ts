import { File, Paths } from 'expo-file-system';

// Found by name each time, because the folder's path changes when iOS updates the app.
const fileNamed = (name: string): File => new File(Paths.document, name);

export async function saveSignatureFile(name: string, pngBase64: string): Promise<void> {
  await fileNamed(name).write(pngBase64, { encoding: 'base64' });
}

/** The file as XMLHttpRequest takes it in a form, or null when it is gone. */
export async function signatureFormPart(name: string): Promise<Blob | null> {
  const file = fileNamed(name);
  return file.exists ? ({ uri: file.uri, name, type: 'image/png' } as unknown as Blob) : null;
}

export async function eraseSignatureFile(name: string): Promise<void> {
  const file = fileNamed(name);
  if (file.exists) await file.delete();
}
