import { PasswordChangeScreen } from '../screens/account/PasswordChangeScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';

export const settingsScreens = { Settings: SettingsScreen, Password: PasswordChangeScreen };
