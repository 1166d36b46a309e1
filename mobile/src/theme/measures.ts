export const gaps = { hair: 4, tight: 8, snug: 12, gutter: 16, wide: 24, vast: 32 } as const;

export const corners = { control: 12, panel: 16, mainButton: 18, dialog: 24, round: 999 } as const;

export const extents = {
  target: 44,
  field: 50,
  mainButton: 56,
  row: 60,
  topBar: 64,
  dialog: 400,
  narrowColumn: 480,
  column: 760,
  wideColumn: 1120,
  sidebar: 256,
  laptop: 1024,
} as const;
