import type { View } from 'react-native';

/** A phone scrolls to the field in focus by itself, and offers no way to ask for more. */
export const bringIntoView: (frame: View | null) => void = () => undefined;
