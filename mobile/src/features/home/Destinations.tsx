import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Hairline, Row, Section } from '../../components';
import { useStack, type DispatcherRoutes } from '../routes';

const DESTINATIONS = [
  { place: 'Deliveries', icon: 'cube-outline', tone: 'blue' },
  { place: 'Trips', icon: 'git-branch-outline', tone: 'green' },
  { place: 'Fleet', icon: 'people-outline', tone: 'cyan' },
  { place: 'Reports', icon: 'bar-chart-outline', tone: 'violet' },
] as const;

export function Destinations(): ReactElement {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  return (
    <Section title={t('home.goTo')}>
      <Button icon="map-outline" label={t('common.places.LiveMap')} onPress={() => stack.navigate('LiveMap')} />
      <Card kind="rows">
        {DESTINATIONS.map(({ place, ...face }, index) => (
          <Fragment key={place}>
            {index > 0 && <Hairline />}
            <Row
              {...face}
              label={t(`common.places.${place}`)}
              hint={t(`home.placeHint.${place}`)}
              onPress={() => stack.navigate(place)}
            />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
