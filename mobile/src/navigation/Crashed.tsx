import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Blank, Button } from '../components';
import { columnOf } from '../components/page-frame';

export function Crashed({ resetErrorBoundary, onBack }: FallbackProps & { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="alert" style={[columnOf('narrow'), { flex: 1, justifyContent: 'center' }]}>
      <Blank
        icon="construct-outline"
        tone="red"
        title={t('common.crash.title')}
        message={t('common.crash.body')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      >
        {onBack && <Button kind="link" label={t('common.back')} onPress={onBack} />}
      </Blank>
    </View>
  );
}
