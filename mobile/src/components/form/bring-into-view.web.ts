import type { View } from 'react-native';

/** A browser scrolls only as far as the caret, which can leave the field's error under the page's footer. */
export function bringIntoView(frame: View | null): void {
  const element = frame as HTMLElement | null;
  if (element?.contains(document.activeElement)) element.scrollIntoView({ block: 'nearest' });
}
