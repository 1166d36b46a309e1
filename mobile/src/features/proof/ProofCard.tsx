import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '../../components';
import { ProofRecord, type ProofRecordProps } from './ProofRecord';
import { useSheetPrinter } from './use-sheet-printer';

export function ProofCard({ delivery, proof, audience }: ProofRecordProps): ReactElement {
  const { t } = useTranslation();
  const print = useSheetPrinter(delivery, proof);
  return (
    <Card caption={t('proof.heading')}>
      <ProofRecord delivery={delivery} proof={proof} audience={audience} />
      <Button icon="print-outline" label={t('proof.print')} disabled={!print} onPress={() => print?.(audience)} />
      {audience === 'office' && (
        <Button kind="link" label={t('proof.printForCustomer')} disabled={!print} onPress={() => print?.('customer')} />
      )}
    </Card>
  );
}
