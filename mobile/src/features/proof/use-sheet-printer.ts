import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import type { Proof } from '@fleet/domain/wire/evidence';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../../api/failure';
import { toast } from '../../components';
import { printPage } from '../../services/printer';
import { useAccount } from '../account/use-account';
import { useFormats } from '../format';
import { renderSheet } from './sheet-template';
import { useProofStatements, type Audience } from './use-proof-statements';
import { useSignatureImage } from './use-signature-image';

/** Opens the print dialog on one audience's copy. Null until the signature has loaded. */
export function useSheetPrinter(delivery: DeliveryDetail, proof: Proof): ((audience: Audience) => void) | null {
  const { t, i18n } = useTranslation();
  const { company } = useAccount();
  const { stamp } = useFormats();
  const statements = useProofStatements(delivery, proof);
  const uri = useSignatureImage(proof).data;
  if (uri === undefined || company === null) return null;

  const facts = [
    { label: t('deliveryRecord.facts.customer'), value: delivery.customerName },
    { label: t('deliveryRecord.facts.address'), value: delivery.address },
    { label: t('deliveryRecord.facts.items'), value: delivery.itemsNote || '—' },
    { label: t('deliveryRecord.facts.window'), value: `${stamp(delivery.windowStart)} – ${stamp(delivery.windowEnd)}` },
    { label: t('proof.sheet.reference'), value: delivery.id },
  ];
  return (audience) => {
    const page = renderSheet({
      language: i18n.language,
      company: company.name,
      title: t('proof.heading'),
      copy: t(`proof.sheet.${audience}Copy`),
      signature: {
        uri,
        description: t('proof.signatureOf', { name: proof.receiverName }),
        receiver: { label: t('proof.receiver'), value: proof.receiverName },
      },
      sections: [
        { heading: t('proof.sheet.delivery'), statements: facts },
        { heading: t('proof.sheet.record'), statements: statements[audience] },
      ],
      footnote: `${t('proof.sheet.zone', { zone: company.timeZone })} ${t('proof.sheet.digestNote')}`,
    });
    printPage(page).catch((failure) => toast(explainFailure(failure), 'red'));
  };
}
