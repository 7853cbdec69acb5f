import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { AppContext } from '../store/appContext';
import { refreshBillingStatus } from '../store/billingActions';
import { refreshToday } from '../store/loadActions';
import { sweepPhotos } from '../store/photoFiles';
import { refillReminders, startReminderSync } from '../store/reminderSync';
import { deleteUnusedDirectories } from '../store/transferFiles';

/** Polling notices midnight, and also a changed clock or time zone, which a single timer would miss. */
const DAY_CHECK_INTERVAL_MS = 30_000;

function refreshOnForeground(context: AppContext): void {
  refreshToday(context);
  refreshBillingStatus(context);
  refillReminders(context);
}

/** Runs the background work of a loaded app. */
export function useAppLifecycle(context: AppContext): void {
  const isLoaded = useStore(context.store, (state) => state.loadStatus === 'ready');

  useEffect(() => {
    if (!isLoaded) {
      return;
    }
    sweepPhotos(context);
    deleteUnusedDirectories(context);
    refreshBillingStatus(context);
    const stopReminderSync = startReminderSync(context);
    const dayCheckTimer = setInterval(() => refreshToday(context), DAY_CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        refreshOnForeground(context);
      }
    });
    return () => {
      stopReminderSync();
      clearInterval(dayCheckTimer);
      appStateSubscription.remove();
    };
  }, [context, isLoaded]);
}
