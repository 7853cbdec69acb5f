import type { Axis } from '../../domain/places/coordinateInput';
import type { Coordinates } from '../../domain/records/garden';
import { i18n } from '../../i18n/i18n';

/** About a kilometre. */
const DISPLAYED_DECIMAL_COUNT = 2;

function formatCoordinate(value: number, axis: Axis): string {
  return i18n.t(`location:coordinates.${axis}.${value < 0 ? 'negative' : 'positive'}`, {
    degrees: Math.abs(value).toFixed(DISPLAYED_DECIMAL_COUNT),
  });
}

/** "53.80° N, 1.55° W" */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return i18n.t('location:coordinates.pair', {
    lat: formatCoordinate(lat, 'lat'),
    lon: formatCoordinate(lon, 'lon'),
  });
}
