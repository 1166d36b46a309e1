import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Pill, ProgressBar, Row, Section, Words, type Glyph } from '../../components';
import { useHasAny } from '../data';
import { useStack, type DispatcherRoutes } from '../routes';

interface FirstStep {
  name: 'vehicle' | 'driver' | 'delivery' | 'trip';
  icon: Glyph;
  done: boolean | undefined;
  open: () => void;
}

/** Shown until the company has planned its first trip. */
export function FirstSteps(): ReactElement | null {
  const { t } = useTranslation();
  const stack = useStack<DispatcherRoutes>();
  const isNew = useHasAny('/trips') === false;
  const steps: FirstStep[] = [
    {
      name: 'vehicle',
      icon: 'bus-outline',
      done: useHasAny('/vehicles', { enabled: isNew }),
      open: () => stack.navigate('VehicleForm'),
    },
    {
      name: 'driver',
      icon: 'person-add-outline',
      done: useHasAny('/users', { enabled: isNew, query: { role: 'driver' } }),
      open: () => stack.navigate('PersonForm', { role: 'driver' }),
    },
    {
      name: 'delivery',
      icon: 'cube-outline',
      done: useHasAny('/deliveries', { enabled: isNew }),
      open: () => stack.navigate('DeliveryForm'),
    },
    { name: 'trip', icon: 'git-branch-outline', done: false, open: () => stack.navigate('TripPlanner') },
  ];
  if (!isNew) return null;
  const doneCount = steps.filter(({ done }) => done).length;
  const progress = t('home.stepsDone', { done: doneCount, total: steps.length });
  return (
    <Section
      title={t('home.firstSteps')}
      trailing={
        <Words kind="label" tone="soft">
          {progress}
        </Words>
      }
    >
      <ProgressBar label={progress} share={doneCount / steps.length} />
      <Card kind="rows">
        {steps.map(({ name, icon, done, open }) =>
          done ? (
            <Row
              key={name}
              icon="checkmark"
              tone="green"
              label={t(`home.step.${name}.title`)}
              trailing={<Pill label={t('common.done')} tone="green" />}
            />
          ) : (
            <Row
              key={name}
              icon={icon}
              label={t(`home.step.${name}.title`)}
              hint={t(`home.step.${name}.hint`)}
              onPress={open}
            />
          ),
        )}
      </Card>
    </Section>
  );
}
