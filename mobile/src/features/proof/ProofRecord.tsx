import type { DeliveryDetail } from '@fleet/domain/wire/deliveries';
import type { Proof } from '@fleet/domain/wire/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact, Inline } from '../../components';
import { SignatureImage } from './SignatureImage';
import { useProofStatements, type Audience } from './use-proof-statements';

export interface ProofRecordProps {
  delivery: DeliveryDetail;
  proof: Proof;
  audience: Audience;
}

const SHORT_VALUE_LENGTH = 24;

/** A signature and what is known about it. Short facts stand two to a row. */
export function ProofRecord({ delivery, proof, audience }: ProofRecordProps): ReactElement {
  const { t } = useTranslation();
  const receiver = { label: t('proof.receiver'), value: proof.receiverName };
  // A customer finds the small print on the printed sheet.
  const smallPrint: string[] = audience === 'customer' ? [t('proof.received'), t('proof.digest')] : [];
  const statements = useProofStatements(delivery, proof)[audience].filter(({ label }) => !smallPrint.includes(label));
  return (
    <>
      <SignatureImage proof={proof} />
      <Inline wrap gap="snug" align="flex-start">
        {[receiver, ...statements].map(({ label, value }) => (
          <View key={label} style={{ width: value.length > SHORT_VALUE_LENGTH ? '100%' : '47%' }}>
            <Fact label={label} value={value} />
          </View>
        ))}
      </Inline>
    </>
  );
}
