import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { gaps, sheetByLook } from '../theme';
import { Notice } from './Notice';
import { columnOf, PageFrameContext, type PageWidth } from './page-frame';
import { TopBar, type TopBarProps } from './TopBar';
import { usePullToRefresh } from './use-pull-to-refresh';

interface PageProps extends TopBarProps {
  children: ReactNode;
  /** Stays in reach above the keyboard: the main button. */
  footer?: ReactNode;
  /** A failed save. It stays in view however far the page is scrolled. */
  problem?: string | null;
  width?: PageWidth;
  /** The children fill the page and lay themselves out: a PagedList, a map, a drawing. */
  fill?: boolean;
  /** No top bar. The title still names the browser's tab. */
  bare?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Page({
  children,
  footer,
  problem,
  width = 'usual',
  fill,
  bare,
  onRefresh,
  ...bar
}: PageProps): ReactElement {
  const sheet = useSheet();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { banner } = useContext(PageFrameContext);
  const refreshControl = usePullToRefresh(onRefresh);
  // The bars appear at once. What is between them follows in slices, between which taps are heard.
  const body = useDeferredValue(true, false) && children;
  const column = columnOf(width);
  useEffect(() => navigation.setOptions({ title: bar.title }), [navigation, bar.title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={sheet.page}>
      <SafeAreaView role="main" style={sheet.rest}>
        {!bare && <TopBar {...bar} />}
        {focused && banner}
        {problem ? (
          <View style={[column, sheet.problem]}>
            <Notice tone="red" message={problem} />
          </View>
        ) : null}
        {fill ? (
          <View style={sheet.rest}>{body}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[column, sheet.content]}
          >
            {body}
          </ScrollView>
        )}
        {footer ? (
          <View style={sheet.footer}>
            <View style={[column, sheet.footerColumn]}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  page: { flex: 1, backgroundColor: paints.page },
  rest: { flex: 1 },
  problem: { paddingBottom: gaps.hair },
  content: { paddingBottom: gaps.vast },
  footer: { borderTopWidth: 1, borderColor: paints.hairline, backgroundColor: paints.page },
  footerColumn: { gap: gaps.tight, paddingVertical: gaps.snug },
}));
