// A list in a modal that was opened from another list takes itself for a part of that one, and does not scroll.
// @ts-expect-error react-native-web ships no types.
export { VirtualizedListContextResetter as OwnListScope } from 'react-native-web/dist/vendor/react-native/VirtualizedList/VirtualizedListContext';
