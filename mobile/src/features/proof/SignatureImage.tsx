import type { Proof } from '@fleet/domain/wire/evidence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { LoadingBlocks } from '../../components';
import { corners, sheetByLook } from '../../theme';
import { Loaded } from '../data';
import { useSignatureImage } from './use-signature-image';

const SIGNATURE_HEIGHT = 160;

export function SignatureImage({ proof }: { proof: Proof }): ReactElement {
  const label = useTranslation().t('proof.signatureOf', { name: proof.receiverName });
  const sheet = useSheet();
  return (
    <Loaded query={useSignatureImage(proof)} loading={<LoadingBlocks count={1} height={SIGNATURE_HEIGHT} />}>
      {(uri) => (
        <Image accessible accessibilityLabel={label} source={{ uri }} resizeMode="contain" style={sheet.paper} />
      )}
    </Loaded>
  );
}

const useSheet = sheetByLook(({ paints }) => ({
  paper: {
    width: '100%',
    height: SIGNATURE_HEIGHT,
    borderRadius: corners.control,
    borderWidth: 1,
    borderColor: paints.hairline,
    backgroundColor: paints.paper,
  },
}));
