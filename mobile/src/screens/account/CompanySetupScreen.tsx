import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Page, PickerField, TextField } from '../../components';
import { deviceZone, useCompanyForm, useTimeZones, zoneChoice } from '../../features/account/company-setup';
import { SignOutButton } from '../../features/account/SignOutButton';
import { StepIntro } from '../../features/account/StepIntro';
import { Loaded } from '../../features/data';

export function CompanySetupScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useCompanyForm();
  const zones = useTimeZones();
  const submit = <Button label={t('account.company.submit')} busy={form.busy} onPress={form.submit} />;
  return (
    <Page width="narrow" title={t('account.company.title')} problem={form.problem} footer={submit}>
      <StepIntro
        icon="business-outline"
        step={t('account.company.step')}
        headline={t('account.company.headline')}
        lead={t('account.company.lead')}
      />
      <TextField
        form={form}
        name="name"
        label={t('account.company.name')}
        icon="business-outline"
        autoCapitalize="words"
      />
      <PickerField
        form={form}
        name="timeZone"
        label={t('account.company.zone')}
        hint={t('account.company.zoneHint')}
        icon="globe-outline"
        choices={zones.data?.items.map(zoneChoice) ?? []}
        firstLabel={zoneChoice(deviceZone()).label}
        ending={zones.data ? undefined : <Loaded query={zones}>{() => null}</Loaded>}
      />
      <SignOutButton kind="link" />
    </Page>
  );
}
