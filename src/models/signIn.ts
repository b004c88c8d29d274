import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from './time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const RESEND_DELAY_MS = 30 * SECOND_MS;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
// React Native's URL class accepts any string. This admits no credentials, query or fragment.
const SERVER_URL_PATTERN = /^https?:\/\/([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?(\/[\w.~%-]+)*$/;

export interface SignInAddress {
  email: string;
  /** Has no trailing slash, and can have a path prefix. */
  serverUrl: string;
}

/** The messages of the issues that the sign-in schema reports. */
export type SignInIssue = 'invalidEmail' | 'missingServer' | 'invalidServer' | 'insecureServer';

function normalizeServerUrl(text: string): string {
  const url = text === '' || text.includes('://') ? text : `https://${text}`;
  return url.replace(/^\w+:\/\/[^/]*/, (origin) => origin.toLowerCase()).replace(/\/+$/, '');
}

export function createSignInSchema(options: {
  allowsInsecureServer: boolean;
}): z.ZodType<SignInAddress, SignInAddress> {
  return z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .max(MAX_EMAIL_LENGTH, 'invalidEmail')
      .regex(EMAIL_PATTERN, 'invalidEmail'),
    serverUrl: z
      .string()
      .trim()
      .overwrite(normalizeServerUrl)
      .min(1, 'missingServer')
      .regex(SERVER_URL_PATTERN, 'invalidServer')
      .refine((url) => options.allowsInsecureServer || url.startsWith('https:'), 'insecureServer'),
  });
}

/** Returns the code in typed or pasted `text`, such as "Your code is 123 456". */
export function extractCode(text: string): string {
  const completeCode = /\b\d{3}[ -]?\d{3}\b/.exec(text)?.[0];
  return (completeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
