export type Tone = 'violet' | 'green' | 'amber' | 'blue' | 'cyan' | 'red' | 'grey';

/** A tone's `ink` keeps a contrast of 4.5 on its `wash`, on a card and on the page. */
export interface TonePaint {
  ink: string;
  wash: string;
}

export const dayPaints = {
  page: '#FFFFFF',
  panel: '#FFFFFF',
  quiet: '#F5F3FF',
  hairline: '#E4E6F2',
  fieldEdge: '#8791CB',
  ink: '#111827',
  softInk: '#656E7E',
  fill: '#635BFF',
  fillTop: '#6858FF',
  fillFoot: '#5B4CF0',
  alarmFill: '#DD1313',
  onFill: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.5)',
  /** A signature is dark on white in both schemes, as it is stored and printed. */
  paper: '#FFFFFF',
  paperInk: '#111827',
  lift: '0 2px 10px rgba(40, 34, 120, 0.07)',
  highLift: '0 12px 32px rgba(40, 34, 120, 0.2)',
  glow: '0 6px 16px rgba(99, 91, 255, 0.28)',
  sceneSky: '#F1ECFF',
  sceneCloud: '#FFFFFF',
  sceneFar: '#DED7FC',
  sceneNear: '#C5BBF8',
  sceneRoad: '#E4DDFD',
  sceneTyre: '#2E2785',
};

export type Paints = typeof dayPaints;

export const nightPaints: Paints = {
  ...dayPaints,
  page: '#0B0B12',
  panel: '#141625',
  quiet: '#1B1E31',
  hairline: '#262B40',
  fieldEdge: '#566191',
  ink: '#F2F3F8',
  softInk: '#A7ADC6',
  fill: '#6A5BFF',
  scrim: 'rgba(0, 0, 0, 0.66)',
  lift: '0 2px 10px rgba(0, 0, 0, 0.3)',
  highLift: '0 12px 32px rgba(0, 0, 0, 0.6)',
  glow: '0 6px 16px rgba(0, 0, 0, 0.4)',
  sceneSky: '#191533',
  sceneCloud: '#2B2555',
  sceneFar: '#26204A',
  sceneNear: '#3A3272',
  sceneRoad: '#221D45',
  sceneTyre: '#0B0B12',
};

export const dayTones: Record<Tone, TonePaint> = {
  violet: { ink: '#5B52FF', wash: '#F3EEFF' },
  green: { ink: '#0B815A', wash: '#ECFDF5' },
  amber: { ink: '#9F6607', wash: '#FFFBEB' },
  blue: { ink: '#1066F4', wash: '#EFF6FF' },
  cyan: { ink: '#047C91', wash: '#EAF9FB' },
  red: { ink: '#DD1313', wash: '#FEF2F2' },
  grey: { ink: '#656E7E', wash: '#F3F4F8' },
};

export const nightTones: Record<Tone, TonePaint> = {
  violet: { ink: '#9288FF', wash: '#26204A' },
  green: { ink: '#34D399', wash: '#0F2E22' },
  amber: { ink: '#FBBF24', wash: '#3A2B0B' },
  blue: { ink: '#60A5FA', wash: '#10233D' },
  cyan: { ink: '#06B6D4', wash: '#0B2A33' },
  red: { ink: '#F87171', wash: '#3A1216' },
  grey: { ink: '#A7ADC6', wash: '#22263A' },
};
