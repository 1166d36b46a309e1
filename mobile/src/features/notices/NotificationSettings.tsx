import { isCrewRole, NOTICE_KINDS } from '@fleet/domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Row, Section, SwitchRow, Words } from '../../components';
import { useSay } from '../../locales';
import { deliveryTones } from '../../theme';
import { useAccount } from '../account/use-account';
import { deliveryGlyphs } from '../status';
import { PopUpPermissionNote } from './PopUpPermissionNote';
import { usePopUpChoices } from './use-pop-up-choices';
import { usePopUpPermission } from './use-pop-up-permission';

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { role } = useAccount().user;
  const allowed = usePopUpPermission() === 'granted';
  return (
    <Section title={t('notices.group')}>
      <Words kind="note" tone="soft">
        {t(`notices.purpose.${isCrewRole(role) ? 'crew' : role}`)}
      </Words>
      <PopUpPermissionNote />
      {!isCrewRole(role) && <PopUpSwitches />}
      {isCrewRole(role) && allowed && (
        <Card kind="rows">
          <Row icon="notifications-outline" tone="green" label={t('notices.allowed')} />
        </Card>
      )}
    </Section>
  );
}

function PopUpSwitches(): ReactElement {
  const { t } = useTranslation();
  const say = useSay();
  const { chosen, choose, problem } = usePopUpChoices();
  return (
    <>
      <Notice tone="red" message={problem} />
      <Card kind="rows">
        {NOTICE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={deliveryGlyphs[kind]}
            tone={deliveryTones[kind]}
            label={say({ key: `status.${kind}` })}
            hint={t(`notices.kindHint.${kind}`)}
            on={chosen.includes(kind)}
            onChange={(on) => choose(kind, on)}
          />
        ))}
      </Card>
    </>
  );
}
