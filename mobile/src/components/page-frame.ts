import { createContext, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { extents, gaps } from '../theme';

/** What a role's stack puts around each of its pages. */
export interface PageFrame {
  banner?: ReactNode;
  /** The screens that a sidebar opens, which need no Back button. */
  sidebarScreens?: readonly string[];
}

export const PageFrameContext = createContext<PageFrame>({});

const PAGE_WIDTHS = { narrow: extents.narrowColumn, usual: extents.column, wide: extents.wideColumn };

export type PageWidth = keyof typeof PAGE_WIDTHS;

export const columnOf = (width: PageWidth): ViewStyle => ({
  width: '100%',
  maxWidth: PAGE_WIDTHS[width],
  alignSelf: 'center',
  padding: gaps.gutter,
  gap: gaps.snug,
});

/** For lists of cards: a few at a time, so that drawing them never holds up a tap on a slow phone. */
export const SMALL_BATCHES = { initialNumToRender: 5, maxToRenderPerBatch: 3, windowSize: 5 };
