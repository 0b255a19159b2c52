import type { ComponentType, Ref } from 'react';
import type { Permission } from './permission';
import type { StartRecording } from './recording';

export type Facing = 'front' | 'back';

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface Lens {
  /** Returns the address of a JPEG, for `Files.adopt`. */
  takePhoto(): Promise<string>;
  record: StartRecording;
}

export interface ViewfinderProps {
  ref: Ref<Lens>;
  mode: 'video' | 'photo';
  facing: Facing;
  /** Must keep its identity between renders. */
  onStatus: (status: CameraStatus) => void;
}

export interface Camera {
  permission: Permission;
  /** Whether a take goes on when `facing` changes. */
  flipsWhileRecording: boolean;
  /** Fills its parent with the live picture. The camera is on for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
