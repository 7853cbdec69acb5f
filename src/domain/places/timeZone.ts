import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '../records/garden';

/**
 * Returns an IANA time zone. Keep this the module's only export: Metro inlines a named import at its call
 * site, so the boundary table is loaded by the first call and not at start-up.
 */
export function findTimeZone({ lat, lon }: Coordinates): string {
  return lookUpTimeZone(lat, lon);
}
