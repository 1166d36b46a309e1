import type { Notice } from '@fleet/domain/wire/overview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Card, Page, Row } from '../../components';
import { PagedList, usePagedQuery } from '../../features/data';
import { useFormats } from '../../features/format';
import { PopUpPermissionNote } from '../../features/notices';
import type { CustomerProps } from '../../features/routes';
import { deliveryGlyphs } from '../../features/status';
import { useSay } from '../../locales';
import { deliveryTones } from '../../theme';

export function NoticesScreen({ navigation }: CustomerProps<'Notices'>): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const { dayAndTime } = useFormats();
  return (
    <Page fill title={t('notices.title')}>
      <PagedList
        query={usePagedQuery<Notice>('/notifications')}
        keyOf={({ id }) => id}
        header={<PopUpPermissionNote onlyToAsk />}
        empty={<Blank icon="notifications-outline" title={t('notices.none')} message={t('notices.noneHint')} />}
        row={({ kind, description, sentAt, deliveryId }) => (
          <Card kind="rows">
            <Row
              icon={deliveryGlyphs[kind]}
              tone={deliveryTones[kind]}
              label={`${say({ key: `status.${kind}` })} · ${dayAndTime(sentAt)}`}
              hint={description}
              onPress={() => navigation.navigate('Delivery', { id: deliveryId })}
            />
          </Card>
        )}
      />
    </Page>
  );
}
