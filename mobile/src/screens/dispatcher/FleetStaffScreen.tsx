import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Page } from '../../components';
import { columnOf } from '../../components/page-frame';
import { Segments } from '../../components/Segments';
import { PeopleRoster } from '../../features/fleet/PeopleRoster';
import { VehicleRoster } from '../../features/fleet/VehicleRoster';
import type { DispatcherProps } from '../../features/routes';

const FLEET_TABS = ['vehicles', 'people'] as const;

export function FleetStaffScreen({ navigation, route }: DispatcherProps<'Fleet'>): ReactElement {
  const { t } = useTranslation();
  const { tab, role, q } = route.params ?? {};
  const people = tab === 'people';
  const footer = people ? (
    <Button
      icon="person-add-outline"
      label={t('fleet.invitePerson')}
      onPress={() => navigation.navigate('PersonForm', role && { role })}
    />
  ) : (
    <Button icon="add" label={t('fleet.addVehicle')} onPress={() => navigation.navigate('VehicleForm')} />
  );
  return (
    <Page fill title={t('common.places.Fleet')} footer={footer}>
      <View style={[columnOf('usual'), { paddingBottom: 0 }]}>
        <Segments
          label={t('fleet.show')}
          choices={FLEET_TABS.map((value) => ({ value, label: t(`fleet.${value}`) }))}
          value={people ? 'people' : 'vehicles'}
          onChange={(chosen) => navigation.setParams({ tab: chosen, role: undefined, q: undefined })}
        />
      </View>
      {people ? (
        <PeopleRoster
          role={role}
          q={q}
          onFilter={navigation.setParams}
          onOpen={(id) => navigation.navigate('PersonForm', { id })}
        />
      ) : (
        <VehicleRoster
          q={q}
          onFilter={navigation.setParams}
          onOpen={(id) => navigation.navigate('VehicleForm', { id })}
        />
      )}
    </Page>
  );
}
