import { createSelector } from 'reselect';
import { getRemainingCount } from '../domain/identification/allowance';
import { indexById } from '../domain/records/collections';
import type { Identification } from '../domain/records/identification';
import type { AppState } from './appContext';

function selectIdentifications(state: AppState): readonly Identification[] {
  return state.records.identifications;
}

export const selectIdentificationsById = createSelector([selectIdentifications], indexById<Identification>);

export const selectIdentificationsNewestFirst = createSelector([selectIdentifications], (identifications) =>
  [...identifications]
    .reverse()
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);

/** Null on the paid tier, which has no limit. */
export function selectRemainingIdentificationCount(state: AppState): number | null {
  return getRemainingCount(state.settings, state.today);
}
