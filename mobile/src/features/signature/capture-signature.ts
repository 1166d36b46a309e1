import { SECOND } from '@fleet/domain/time';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { within } from '../../services/time-limit';

const CAPTURE_LIMIT_MS = 4 * SECOND;

/**
 * The pad as a base64 PNG, or null when the capture fails or never answers: the strokes travel with every proof, so
 * the server can draw the picture instead. Base64, because view-shot deletes its temporary files.
 */
export async function captureSignature(paper: RefObject<View | null>): Promise<string | null> {
  try {
    return await within(CAPTURE_LIMIT_MS, captureRef(paper, { format: 'png', result: 'base64' }));
  } catch {
    return null;
  }
}
