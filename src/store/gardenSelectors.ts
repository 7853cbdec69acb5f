import { createSelector } from 'reselect';
import { getHemisphere, getSeasonOfDate, type Hemisphere } from '../domain/dates/season';
import type { Bed } from '../domain/records/bed';
import { groupBy, indexById } from '../domain/records/collections';
import type { Garden } from '../domain/records/garden';
import type { AppState } from './appContext';

export function selectHasGarden(state: AppState): boolean {
  return state.records.gardens.length > 0;
}

/** For use after onboarding, when a garden exists. */
export function selectGarden(state: AppState): Garden {
  const [garden] = state.records.gardens;
  if (!garden) {
    throw new Error('selectGarden requires one record in records.gardens, found none');
  }
  return garden;
}

export function selectHemisphere(state: AppState): Hemisphere {
  return getHemisphere(selectGarden(state).lat);
}

export function selectCurrentSeason(state: AppState): number {
  return getSeasonOfDate(selectHemisphere(state), state.today);
}

export const selectBedsById = createSelector([(state: AppState) => state.records.beds], indexById<Bed>);

export const selectObstaclesByBedId = createSelector(
  [(state: AppState) => state.records.obstacles],
  (obstacles) => groupBy(obstacles, (obstacle) => obstacle.bedId),
);
