import { DarkTheme, DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, type ComponentProps, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { PageFrameContext, type PageFrame } from '../components/page-frame';
import { reloadPage } from '../services/browser-tab';
import { useLook } from '../theme';
import type { Addresses } from './addresses';
import { Crashed } from './Crashed';
import { linksFor } from './links';

const NativeStack = createNativeStackNavigator();

export type Screens<Routes extends ParamListBase> = {
  [Name in keyof Routes]: ComponentType<NativeStackScreenProps<Routes, Name>>;
};

interface ScreenStackProps<Routes extends ParamListBase> extends PageFrame {
  addresses: Addresses<Routes>;
  screens: Screens<Routes>;
  layout?: ComponentProps<typeof NativeStack.Navigator>['layout'];
  /** Parts that run for as long as the stack does, whichever screen is in front. */
  children?: ReactNode;
}

export function ScreenStack<Routes extends ParamListBase>(props: ScreenStackProps<Routes>): ReactElement {
  const { addresses, screens, layout, banner, sidebarScreens, children } = props;
  const { t } = useTranslation();
  const { night, paints } = useLook();
  const base = night ? DarkTheme : DefaultTheme;
  const frame = useMemo(() => ({ banner, sidebarScreens }), [banner, sidebarScreens]);
  const linking = useMemo(() => linksFor(Object.entries<string>(addresses)), [addresses]);
  return (
    <PageFrameContext value={frame}>
      <NavigationContainer
        linking={linking}
        theme={{ ...base, colors: { ...base.colors, background: paints.page } }}
        documentTitle={{ formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · ') }}
      >
        <NativeStack.Navigator
          layout={layout}
          screenOptions={{ headerShown: false }}
          screenLayout={({ children: screen, navigation }) => (
            <ErrorBoundary
              onReset={reloadPage}
              fallbackRender={(crash) => (
                <Crashed {...crash} onBack={navigation.canGoBack() ? navigation.goBack : undefined} />
              )}
            >
              {screen}
            </ErrorBoundary>
          )}
        >
          {Object.keys(addresses).map((name) => (
            <NativeStack.Screen key={name} name={name} component={screens[name] as ComponentType} />
          ))}
        </NativeStack.Navigator>
        {children}
      </NavigationContainer>
    </PageFrameContext>
  );
}
