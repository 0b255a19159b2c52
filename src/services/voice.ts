import type { Permission } from './permission';
import type { StartRecording } from './recording';

export interface Voice {
  /** The microphone, which video needs too. */
  permission: Permission;
  /** The take can pause, and carries on while the phone is locked. */
  record: StartRecording;
}
