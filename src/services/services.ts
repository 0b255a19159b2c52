import { createContext, use, type ComponentType } from 'react';
import type { Backend } from '@/lib/firebase';
import type { AppleSignIn } from './appleSignIn';
import type { Camera } from './camera';
import type { Contacts } from './contacts';
import type { DateTimeFieldProps } from './dateTimeField';
import type { Files } from './files';
import type { MediaStore } from './mediaStore';
import type { MediaTools } from './mediaTools';
import type { Notifier } from './notifier';
import type { Pickers } from './pickers';
import type { System } from './system';
import type { Voice } from './voice';

/** What the phone itself provides. */
export interface DeviceServices {
  files: Files;
  mediaTools: MediaTools;
  camera: Camera;
  voice: Voice;
  pickers: Pickers;
  contacts: Contacts;
  system: System;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}

/** All that the app touches outside itself. An entry point builds it and hands it in. */
export interface Services extends DeviceServices {
  backend: Backend;
  apple: AppleSignIn;
  mediaStore: MediaStore | null;
  notifier: Notifier | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs <App services>');
  return services;
}
