import type { Report } from '@fleet/domain/wire/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Icon, Inline, Pill, Tap, Words } from '../../components';
import { LevelBar } from '../../components/chart/LevelBar';
import { useIsLaptop } from '../../theme';
import { useStack, type DispatcherRoutes } from '../routes';
import { FirstFew } from './FirstFew';
import { ReportCard } from './ReportCard';
import { useFigures } from './use-figures';

export function SlowestStops({ report: { slowestStops, medianDwellSec } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { exact } = useFigures();
  const stack = useStack<DispatcherRoutes>();
  return (
    <ReportCard
      title={t('reports.slowestStops')}
      hint={t('reports.slowestHint', { median: exact(medianDwellSec) })}
      empty={slowestStops.length === 0 && t('reports.noDwell')}
    >
      <FirstFew
        items={slowestStops}
        row={({ deliveryId: id, customerName, address, dwellSec, bottleneck }) => (
          <Tap key={id} onPress={() => stack.navigate('Delivery', { id })}>
            <Inline>
              <Column grow style={{ gap: 0 }}>
                <Words kind="strong">{customerName}</Words>
                <Words kind="note" tone="soft">
                  {address}
                </Words>
              </Column>
              <Column style={{ gap: 0, alignItems: 'flex-end' }}>
                <Words kind="strong">{exact(dwellSec)}</Words>
                {bottleneck && <Pill label={t('reports.bottleneck')} tone="amber" icon="hourglass-outline" />}
              </Column>
              <Icon name="chevron-forward" size={18} tone="soft" />
            </Inline>
          </Tap>
        )}
      />
    </ReportCard>
  );
}

export function SlowestDrivers({ report: { drivers } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { exact } = useFigures();
  const laptop = useIsLaptop();
  const max = drivers[0]?.avgDwellSec ?? 0;
  return (
    <ReportCard
      title={t('reports.drivers')}
      hint={t('reports.driversHint')}
      empty={drivers.length === 0 && t('reports.noDwell')}
    >
      <FirstFew
        items={drivers}
        row={({ userId, name, avgDwellSec: value }) => (
          <LevelBar
            key={userId}
            label={name}
            labelWidth={laptop ? 200 : 120}
            max={max}
            bar={{ value, shown: exact(value), tone: 'violet' }}
          />
        )}
      />
    </ReportCard>
  );
}
