// The dev entry for a development build on a phone.
import Constants from 'expo-constants';
import { deviceServices } from '@/device';
import { authPersistence } from '@/device/authPersistence';
import { lingerOnLeaving } from '@/device/lingerOnLeaving';
import { addressesOfApp } from './addresses';
import { startApp } from './startApp';

const servedFrom = Constants.expoConfig?.hostUri;
if (!servedFrom) throw new Error('The dev entry runs only from `npm run dev`.');

lingerOnLeaving();
startApp(addressesOfApp(servedFrom), deviceServices, authPersistence);
