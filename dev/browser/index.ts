import type { DeviceServices } from '@/services/services';
import { contacts } from './contacts';
import { DateTimeField } from './DateTimeField';
import { files } from './files';
import { mediaTools } from './mediaTools';
import { mediaPermission } from './permission';
import { pickers } from './pickers';
import { system } from './system';
import { Viewfinder } from './Viewfinder';
import { voice } from './voice';

export const browserServices: DeviceServices = {
  files,
  mediaTools,
  camera: { permission: mediaPermission('camera'), flipsWhileRecording: false, Viewfinder },
  voice,
  pickers,
  contacts,
  system,
  DateTimeField,
};
