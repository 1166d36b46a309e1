import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListPage } from '../../components';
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
  const invite = {
    icon: 'person-add-outline',
    label: t('fleet.invitePerson'),
    onPress: () => navigation.navigate('PersonForm', role && { role }),
  } as const;
  const addVehicle = {
    icon: 'add',
    label: t('fleet.addVehicle'),
    onPress: () => navigation.navigate('VehicleForm'),
  } as const;
  return (
    <ListPage title={t('common.places.Fleet')} add={people ? invite : addVehicle}>
      <View style={[columnOf('wide'), { paddingBottom: 0 }]}>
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
    </ListPage>
  );
}
