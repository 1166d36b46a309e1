import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { AccountContext } from '../features/account/use-account';
import { CompanySetupScreen } from '../screens/account/CompanySetupScreen';
import { InvitationScreen } from '../screens/account/InvitationScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import { useSession } from '../store/session';
import { ownerKeyOf } from '../store/stored-account';
import { useLook } from '../theme';
import { setupAddresses, signedOutAddresses } from './addresses';
import { ScreenStack } from './ScreenStack';

// A browser fetches only the screens of the role that signs in.
const LazyCrewStack = lazy(() => import('./CrewStack'));
const ROLE_STACKS = {
  dispatcher: lazy(() => import('./DispatcherStack')),
  driver: LazyCrewStack,
  helper: LazyCrewStack,
  customer: lazy(() => import('./CustomerStack')),
};

const signedOutScreens = { SignIn: SignInScreen, SignUp: SignUpScreen, Invitation: InvitationScreen };
const setupScreens = { CompanySetup: CompanySetupScreen };

export function SessionSwitch(): ReactElement {
  const { t } = useTranslation();
  const { paints } = useLook();
  const account = useSession((session) => session.account);
  if (!account) return <ScreenStack addresses={signedOutAddresses} screens={signedOutScreens} />;
  const RoleStack = ROLE_STACKS[account.user.role];
  const waiting = (
    <ActivityIndicator size="large" color={paints.fill} aria-label={t('common.loading')} style={{ flex: 1 }} />
  );
  return (
    <AccountContext key={ownerKeyOf(account)} value={account}>
      <Suspense fallback={waiting}>
        {account.company ? <RoleStack /> : <ScreenStack addresses={setupAddresses} screens={setupScreens} />}
      </Suspense>
    </AccountContext>
  );
}
