import { createStore, del, get, set } from 'idb-keyval';

const signatures = createStore('fleet-signatures', 'files');

export const saveSignatureFile = (name: string, pngBase64: string): Promise<void> => set(name, pngBase64, signatures);

export async function signatureFormPart(name: string): Promise<Blob | null> {
  const pngBase64 = await get<string>(name, signatures);
  if (pngBase64 === undefined) return null;
  return new File([Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0))], name, { type: 'image/png' });
}

export const eraseSignatureFile = (name: string): Promise<void> => del(name, signatures);
