import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';
import type { Camera } from '@/services/camera';
import type { Access } from '@/services/permission';
import { flipsWhileRecording, Viewfinder } from './Viewfinder';

const ACCESS: Record<PermissionStatus, Access> = {
  authorized: 'granted',
  'not-determined': 'undecided',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: Camera = {
  permission: {
    check: async () => ACCESS[VisionCamera.cameraPermissionStatus],
    request: async () => ((await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied'),
  },
  flipsWhileRecording,
  Viewfinder,
};
