import { toInstant, type LocalMoment, type TimeZone, type WallTime } from './time';

export type OffsetInstant = Pick<LocalMoment, 'at' | 'utcOffset'>;

/**
 * Sets the wall-clock time of `moment`. A moment that was recorded in another time zone keeps its
 * offset, because `wallTime` is then a reading of that zone's clock.
 */
export function moveMoment(
  moment: OffsetInstant,
  wallTime: WallTime,
  deviceZone: TimeZone,
): OffsetInstant {
  const isInDeviceZone = deviceZone.getUtcOffset(moment.at) === moment.utcOffset;
  const zone = isInDeviceZone ? deviceZone : { getUtcOffset: () => moment.utcOffset };
  const at = toInstant(wallTime, zone);
  return { at, utcOffset: zone.getUtcOffset(at) };
}
