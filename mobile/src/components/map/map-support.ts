import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes an Android build that was made without a key. */
export const canDrawMap: boolean = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasMapKey === true;
