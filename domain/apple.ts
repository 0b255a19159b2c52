import { APP_SCHEME } from './links';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

/** Apple posts its answer only to HTTPS, so it comes to this path of the pages first. */
export const APPLE_CALLBACK_PATH = '/apple/callback';

/** Where the callback hands that answer on to the app. */
export const APPLE_RETURN_URL = `${APP_SCHEME}://apple`;

export function appleCallbackUrl(pagesUrl: string): string {
  return `${pagesUrl.replace(/\/$/, '')}${APPLE_CALLBACK_PATH}`;
}
