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
import { useSignatureImage } from './use-signature';

/** Opens the print dialog on one audience's copy. Null until the signature has loaded. */
export function useSheetPrinter(delivery: DeliveryDetail, proof: Proof): ((audience: Audience) => void) | null {
  const { t, i18n } = useTranslation();
  const { company } = useAccount();
  const { stamp } = useFormats();
  const statements = useProofStatements(delivery, proof);
  const uri = useSignatureImage(proof).data;
  if (uri === undefined || company === null) return null;

  const facts = [
    { label: t('evidence.facts.customer'), value: delivery.customerName },
    { label: t('evidence.facts.address'), value: delivery.address },
    { label: t('evidence.facts.items'), value: delivery.itemsNote || '—' },
    { label: t('evidence.facts.window'), value: `${stamp(delivery.windowStart)} – ${stamp(delivery.windowEnd)}` },
    { label: t('evidence.sheet.reference'), value: delivery.id },
  ];
  return (audience) => {
    const page = renderSheet({
      language: i18n.language,
      company: company.name,
      title: t('evidence.proof.heading'),
      copy: t(`evidence.sheet.${audience}Copy`),
      signature: {
        uri,
        description: t('evidence.proof.signatureOf', { name: proof.receiverName }),
        receiver: { label: t('evidence.proof.receiver'), value: proof.receiverName },
      },
      sections: [
        { heading: t('evidence.sheet.delivery'), statements: facts },
        { heading: t('evidence.sheet.record'), statements: statements[audience] },
      ],
      footnote: `${t('evidence.sheet.zone', { zone: company.timeZone })} ${t('evidence.sheet.digestNote')}`,
    });
    printPage(page).catch((failure) => toast(explainFailure(failure), 'red'));
  };
}
