import type { Proof } from '@fleet/domain/wire/evidence';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { callServer } from '../../api/http';

/** The PNG as a `data:` address: an image cannot send the token itself, and the printed sheet must stand alone. */
export function useSignatureImage({ signatureFileId }: Proof): UseQueryResult<string> {
  const path = `/files/${signatureFileId}`;
  return useQuery({
    queryKey: [path],
    queryFn: async ({ signal }) => {
      const png = await callServer<ArrayBuffer>('GET', path, { responseType: 'arraybuffer', signal });
      return `data:image/png;base64,${fromByteArray(new Uint8Array(png))}`;
    },
    staleTime: 'static',
  });
}
