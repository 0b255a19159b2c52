import { checkSettings, httpsAddress, setting } from '@domain/settings';
import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';

export interface AppSettings {
  firebase: FirebaseOptions;
  apple: { clientId: string; pagesUrl: string };
}

const schema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: setting,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: setting,
  EXPO_PUBLIC_FIREBASE_APP_ID: setting,
  EXPO_PUBLIC_PAGES_URL: httpsAddress,
  EXPO_PUBLIC_APPLE_SERVICES_ID: setting,
});

/** The settings built into this copy of the app. Throws an error that names any that is missing. */
export function readAppSettings(): AppSettings {
  // Expo builds a value in only where its name is written out in full.
  const env = checkSettings(schema, {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_PAGES_URL: process.env.EXPO_PUBLIC_PAGES_URL,
    EXPO_PUBLIC_APPLE_SERVICES_ID: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
  });
  return {
    firebase: {
      apiKey: env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    apple: { clientId: env.EXPO_PUBLIC_APPLE_SERVICES_ID, pagesUrl: env.EXPO_PUBLIC_PAGES_URL },
  };
}
