import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, Inline, Page } from '../../components';
import { serverCache } from '../../features/data';
import { TopExceptions } from '../../features/exceptions/TopExceptions';
import { Destinations } from '../../features/home/Destinations';
import { FirstSteps } from '../../features/home/FirstSteps';
import { Greeting } from '../../features/home/Greeting';
import { TodayCounts } from '../../features/home/TodayCounts';
import type { DispatcherProps } from '../../features/routes';
import { useIsLaptop } from '../../theme';

export function DispatcherHomeScreen({ navigation }: DispatcherProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const laptop = useIsLaptop();
  const settings = (
    <IconButton
      icon="settings-outline"
      label={t('common.places.Settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <Page
      title={t('common.places.Home')}
      width="wide"
      actions={!laptop && settings}
      onRefresh={() => serverCache.invalidateQueries()}
    >
      <Greeting />
      <TodayCounts />
      {laptop ? (
        <Inline gap="wide" align="flex-start">
          <Column grow style={{ flex: 3 }}>
            <FirstSteps />
            <TopExceptions />
          </Column>
          <Column grow style={{ flex: 2 }}>
            <Destinations />
          </Column>
        </Inline>
      ) : (
        <>
          <FirstSteps />
          <Destinations />
          <TopExceptions />
        </>
      )}
    </Page>
  );
}
