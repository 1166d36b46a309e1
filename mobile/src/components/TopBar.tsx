import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { extents, gaps, sheetByLook, useIsLaptop } from '../theme';
import { IconButton } from './Button';
import { PageFrameContext } from './page-frame';
import { Words } from './Words';

export interface TopBarProps {
  title: string;
  /** IconButtons, on the right. */
  actions?: ReactNode;
  /** Stands in for the Back button, on a screen that has none. */
  leading?: ReactNode;
}

export function TopBar({ title, actions, leading }: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const navigation = useNavigation();
  const route = useRoute();
  const first = useNavigationState((state) => state.routes[0]?.key === route.key);
  const inSidebar = useContext(PageFrameContext).sidebarScreens?.includes(route.name);
  // Equal sides keep the title centred beside a wide button. A phone has no room for that.
  const side = [sheet.side, useIsLaptop() && sheet.equal];
  const back = <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />;
  return (
    <View style={sheet.bar}>
      <View style={side}>{first || inSidebar ? leading : back}</View>
      <Words kind="heading" role="heading" aria-level={1} numberOfLines={2} centred style={sheet.title}>
        {title}
      </Words>
      <View style={[side, sheet.end]}>{actions}</View>
    </View>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.tight,
    minHeight: extents.topBar,
    paddingHorizontal: gaps.tight,
    borderBottomWidth: 1,
    borderColor: paints.hairline,
  },
  side: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexBasis: 'auto', minWidth: extents.target },
  equal: { flexBasis: 0, paddingHorizontal: gaps.tight },
  end: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
}));
