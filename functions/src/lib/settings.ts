import { APPLE_ORIGIN } from '@domain/apple';
import { checkSettings, httpsAddress, setting } from '@domain/settings';
import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';

export interface AppleSettings {
  origin: string;
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface Settings {
  /** Where the `pages` Function is served, with no slash at the end. */
  pagesUrl: string;
  smtpUrl: string;
  mailFrom: string;
  sms: { url: string; token: string; from: string } | null;
  apple: AppleSettings;
}

/** These come from Secret Manager, and the others from functions/.env. */
export const SECRET_SETTINGS = ['SMTP_URL', 'SMS_GATEWAY_TOKEN', 'APPLE_PRIVATE_KEY'];

function isSigningKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

const appleId = setting.regex(/^[A-Z0-9]{10}$/, 'must be ten capitals and digits');

const schema = z
  .object({
    PAGES_URL: httpsAddress.regex(/^[^?#]*$/, 'must have no "?" or "#"'),
    SMTP_URL: setting.refine(
      (url) => /^smtps?:\/\/./.test(url) && URL.canParse(url),
      'must be an smtps:// or smtp:// URL',
    ),
    MAIL_FROM: setting.pipe(z.email('must be a bare email address')),
    SMS_GATEWAY_URL: httpsAddress.optional(),
    SMS_GATEWAY_TOKEN: setting.default(''),
    SMS_FROM: setting.default(''),
    APPLE_SERVICES_ID: setting,
    APPLE_TEAM_ID: appleId,
    APPLE_KEY_ID: appleId,
    APPLE_PRIVATE_KEY: setting.refine(isSigningKey, 'must be the contents of the .p8 file'),
  })
  .superRefine((env, context) => {
    for (const name of ['SMS_GATEWAY_TOKEN', 'SMS_FROM'] as const) {
      if (!env.SMS_GATEWAY_URL || env[name]) continue;
      context.addIssue({ code: 'custom', path: [name], message: 'is missing' });
    }
  });

/** Throws an error that names every setting that is missing or wrong. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const env = checkSettings(schema, environment);
  return {
    pagesUrl: env.PAGES_URL.replace(/\/+$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    sms: env.SMS_GATEWAY_URL
      ? { url: env.SMS_GATEWAY_URL, token: env.SMS_GATEWAY_TOKEN, from: env.SMS_FROM }
      : null,
    apple: {
      origin: APPLE_ORIGIN,
      clientId: env.APPLE_SERVICES_ID,
      teamId: env.APPLE_TEAM_ID,
      keyId: env.APPLE_KEY_ID,
      privateKey: env.APPLE_PRIVATE_KEY,
    },
  };
}
