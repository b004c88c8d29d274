import { z } from 'zod';
import { DAY_MS, type Instant } from './time';

/** How long the last known state is trusted while the store cannot verify it. */
export const ENTITLEMENT_TRUST_MS = 7 * DAY_MS;

const clockReadingSchema = z.object({ time: z.number(), monotonicTime: z.number() });

export type ClockReading = z.infer<typeof clockReadingSchema>;

export const entitlementSchema = z.object({
  plusActive: z.boolean(),
  expiresAt: z.number().nullable(),
  lastVerifiedAt: z.number(),
  /** The time that had passed since `lastVerifiedAt` when `lastReading` was taken. */
  unverifiedMs: z.number(),
  lastReading: clockReadingSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export interface PlusAccess {
  isPlusActive: boolean;
  /** When access ends unless the store verifies it again. Null without access. */
  accessEndsAt: Instant | null;
  /** The end of the paid period. Null without access. */
  expiresAt: Instant | null;
}

export const NO_PLUS_ACCESS: PlusAccess = {
  isPlusActive: false,
  accessEndsAt: null,
  expiresAt: null,
};

/** Takes the clock that advanced more, so that setting the time back gains nothing. */
function getElapsedMs(earlier: ClockReading, later: ClockReading): number {
  const hasRebooted = later.monotonicTime < earlier.monotonicTime;
  const monotonicMs = hasRebooted
    ? later.monotonicTime
    : later.monotonicTime - earlier.monotonicTime;
  return Math.max(later.time - earlier.time, monotonicMs);
}

export function ageEntitlement(entitlement: Entitlement, reading: ClockReading): Entitlement {
  const unverifiedMs = entitlement.unverifiedMs + getElapsedMs(entitlement.lastReading, reading);
  return { ...entitlement, unverifiedMs, lastReading: reading };
}

/** Returns the access that `entitlement` gave at its last reading. */
export function getPlusAccess(entitlement: Entitlement): PlusAccess {
  const remainingMs = ENTITLEMENT_TRUST_MS - entitlement.unverifiedMs;
  if (!entitlement.plusActive || remainingMs < 0) {
    return NO_PLUS_ACCESS;
  }
  return {
    isPlusActive: true,
    accessEndsAt: Math.round(entitlement.lastReading.time + remainingMs),
    expiresAt: entitlement.expiresAt,
  };
}
