import { Platform } from 'react-native';
import Config from 'react-native-config';
import { connectHttpApi } from '../api/httpApi';
import type { DeviceServices } from '../deviceServices';
import { portableServices } from '../portableServices';
import { DayDialog } from './DayDialog';
import { DaySheet } from './DaySheet';
import { openFolder } from './openFolder';
import { secureStorage } from './secureStorage';

if (!Config.API_URL) {
  throw new Error('API_URL is not set. Put it in .env and rebuild the app.');
}

export const nativeServices: DeviceServices = {
  ...portableServices,
  connectApi: connectHttpApi(Config.API_URL),
  secureStorage,
  openFolder,
  DayPicker: Platform.OS === 'ios' ? DaySheet : DayDialog,
};
