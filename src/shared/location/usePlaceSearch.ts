import { useEffect, useState } from 'react';
import type { Place } from '../../services/placeSearch';
import { awaitServiceResult } from '../../services/serviceResult';
import { useAppContext } from '../hooks/useAppContext';

type PlaceSearchState =
  { status: 'idle' | 'loading' | 'failed' } | { status: 'done'; text: string; places: Place[] };

/** A search that answers sooner replaces the previous results directly, without a flash of the spinner. */
const LOADING_DELAY_MS = 250;

/** Searches at every change of `text`, and ignores the reply to an earlier text. */
export function usePlaceSearch(text: string) {
  const { placeSearch } = useAppContext().services;
  const [state, setState] = useState<PlaceSearchState>({ status: 'idle' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (text === '') {
      setState({ status: 'idle' });
      return;
    }
    let isCurrent = true;
    const loadingTimer = setTimeout(() => setState({ status: 'loading' }), LOADING_DELAY_MS);
    void awaitServiceResult(placeSearch.searchPlaces(text)).then((result) => {
      clearTimeout(loadingTimer);
      if (isCurrent) {
        setState(result.isOk ? { status: 'done', text, places: result.value } : { status: 'failed' });
      }
    });
    return () => {
      isCurrent = false;
      clearTimeout(loadingTimer);
    };
  }, [attemptCount, placeSearch, text]);

  function retrySearch() {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }

  return { state, retrySearch };
}
