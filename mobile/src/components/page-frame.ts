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
