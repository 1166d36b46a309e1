export { lettering, typefaceFiles, type Lettering } from './lettering';
export { sheetByLook, useIsLaptop, useLook } from './look';
export { corners, extents, gaps } from './measures';
export type { Tone } from './paints';
export { deliveryTones, eventTones, trackingTones, tripTones } from './status-tones';
