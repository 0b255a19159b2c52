import type { DeviceServices } from '@/services/services';
import { camera } from './camera';
import { contacts } from './contacts';
import { DateTimeField } from './DateTimeField';
import { files } from './files';
import { mediaTools } from './mediaTools';
import { pickers } from './pickers';
import { system } from './system';
import { voice } from './voice';

export const deviceServices: DeviceServices = {
  files,
  mediaTools,
  camera,
  voice,
  pickers,
  contacts,
  system,
  DateTimeField,
};
