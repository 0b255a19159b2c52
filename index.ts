import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';
import { App } from '@/app/App';
import { deviceServices } from '@/device';
import { createAppleSignIn } from '@/device/appleSignIn';
import { readAppSettings } from '@/device/appSettings';
import { authPersistence } from '@/device/authPersistence';
import { lingerOnLeaving } from '@/device/lingerOnLeaving';
import { createBackend } from '@/lib/firebase';
import type { Services } from '@/services/services';

const settings = readAppSettings();

const services: Services = {
  ...deviceServices,
  backend: createBackend(initializeApp(settings.firebase), authPersistence),
  apple: createAppleSignIn(settings.apple),
  // docs/stores.md says how to hand these in.
  mediaStore: null,
  notifier: null,
};

lingerOnLeaving();
registerRootComponent(() => createElement(App, { services }));
