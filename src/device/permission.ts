import type { PermissionResponse } from 'expo';
import type { Access } from '@/services/permission';

export function accessOf({ granted, canAskAgain }: PermissionResponse): Access {
  if (granted) return 'granted';
  return canAskAgain ? 'undecided' : 'denied';
}

/** Android would ask a second time, but the user has just said no. */
export function answerOf({ granted }: PermissionResponse): Access {
  return granted ? 'granted' : 'denied';
}
