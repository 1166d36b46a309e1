import type { Vehicle } from '@fleet/domain/wire/fleet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Hairline, Page, TextField } from '../../components';
import { vehiclePath } from '../../features/data/record-paths';
import { ActiveControl } from '../../features/fleet/ActiveControl';
import { useVehicleForm } from '../../features/fleet/use-vehicle-form';
import { RecordToEdit } from '../../features/forms/RecordToEdit';
import type { DispatcherProps } from '../../features/routes';

export function VehicleFormScreen({ navigation, route }: DispatcherProps<'VehicleForm'>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  if (id === undefined) return <VehiclePage onDone={navigation.goBack} />;
  return (
    <RecordToEdit<Vehicle> title={t('fleet.editVehicle')} path={vehiclePath(id)}>
      {(vehicle) => <VehiclePage vehicle={vehicle} onDone={navigation.goBack} />}
    </RecordToEdit>
  );
}

function VehiclePage({ vehicle, onDone }: { vehicle?: Vehicle; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useVehicleForm(vehicle, onDone);
  return (
    <Page
      title={t(vehicle ? 'fleet.editVehicle' : 'fleet.addVehicle')}
      width="narrow"
      problem={form.problem}
      footer={<Button label={t('common.save')} busy={form.busy} onPress={form.submit} />}
    >
      <TextField form={form} name="label" label={t('fleet.label')} hint={t('fleet.labelHint')} icon="bus-outline" />
      <TextField
        form={form}
        name="plate"
        label={t('fleet.plate')}
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {vehicle && (
        <>
          <Hairline />
          <ActiveControl kind="Vehicle" path={vehiclePath(vehicle.id)} name={vehicle.label} active={vehicle.active} />
        </>
      )}
    </Page>
  );
}
