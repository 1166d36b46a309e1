import AsyncStorage from '@react-native-async-storage/async-storage';

const ADDRESS_KEY = 'fleet.server';

export const SERVER_IS_CHOSEN: boolean = true;

/** The server last signed in to, or nothing on a new phone. */
export const readServerAddress = async (): Promise<string> => (await AsyncStorage.getItem(ADDRESS_KEY)) ?? '';

export const writeServerAddress = (address: string): Promise<void> => AsyncStorage.setItem(ADDRESS_KEY, address);
