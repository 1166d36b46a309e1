// The native halves of what only screens use. Their JavaScript halves run as they are, where they have one.
import 'react-native-gesture-handler/jestSetup';
import { signaturePng } from '../../../testing/signature-png.ts';

export const CAPTURED_PNG = signaturePng();
export const nativePrint = jest.fn(async (_: { html: string }) => undefined);
export const nativeDialog = jest.fn();
export const mapCamera = { fitToCoordinates: jest.fn(), animateToRegion: jest.fn() };

// Under test no view has a native tag.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue((view: unknown) => (view ? 1 : null));

const asDefault = (value: unknown) => () => ({ __esModule: true, default: value });

jest.doMock('expo-print/build/ExponentPrint', asDefault({ print: nativePrint }));
jest.doMock(
  'react-native-view-shot/lib/RNViewShot',
  asDefault({ captureRef: async () => CAPTURED_PNG.toString('base64') }),
);
for (const dialog of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}`,
    asDefault({ open: nativeDialog, dismiss: async () => true }),
  );
}
jest.doMock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.doMock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.doMock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.doMock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = require('react');
  function PlatformMap({ ref, ...props }) {
    useImperativeHandle(ref, () => mapCamera);
    return createElement('PlatformMap', { ...props, testID: 'map' });
  }
  return { __esModule: true, default: PlatformMap, Marker: 'Marker', Circle: 'Circle', Polyline: 'Polyline' };
});
