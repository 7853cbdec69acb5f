import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { RibbonModel } from './useRibbonModel';

/** Even, so that solar noon is a step. */
export const TIME_STEP_COUNT = 240;

const PLAYBACK_DURATIONS_MS = { day: 10_000, year: 16_000 };

type PlaybackKind = keyof typeof PLAYBACK_DURATIONS_MS;

/** Moves the model's shared values, and mirrors them in React state for the text and the sliders. */
export function usePlayhead({ dayIndex, dayFraction, lastDayIndex }: RibbonModel) {
  const [shownDayIndex, setShownDayIndex] = useState(() => dayIndex.get());
  const [timeStep, setTimeStep] = useState(() => dayFraction.get() * TIME_STEP_COUNT);
  const [playbackKind, setPlaybackKind] = useState<PlaybackKind | null>(null);

  useAnimatedReaction(
    () => Math.round(dayIndex.value),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setShownDayIndex, index);
    },
  );
  useAnimatedReaction(
    () => Math.round(dayFraction.value * TIME_STEP_COUNT),
    (step, previousStep) => {
      if (step !== previousStep) scheduleOnRN(setTimeStep, step);
    },
  );

  const pausePlayback = useCallback(() => {
    cancelAnimation(dayIndex);
    cancelAnimation(dayFraction);
    setPlaybackKind(null);
  }, [dayFraction, dayIndex]);
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));

  /** Plays to the end, from the start when already there. */
  function startPlayback(kind: PlaybackKind) {
    pausePlayback();
    const [position, end] = kind === 'day' ? [dayFraction, 1] : [dayIndex, lastDayIndex];
    const start = position.get() >= end ? 0 : position.get();
    const timing = {
      duration: PLAYBACK_DURATIONS_MS[kind] * (1 - start / end),
      easing: Easing.linear,
      // The gardener asked for this motion, and it is the content.
      reduceMotion: ReduceMotion.Never,
    };
    position.set(start);
    position.set(
      withTiming(end, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(setPlaybackKind, null);
      }),
    );
    setPlaybackKind(kind);
  }

  return {
    dayIndex: shownDayIndex,
    timeStep,
    playbackKind,
    togglePlayback: (kind: PlaybackKind) => (kind === playbackKind ? pausePlayback() : startPlayback(kind)),
    // A screen reader changes a slider without a sliding-start event, so each seek ends its own playback.
    seekTime(step: number) {
      if (playbackKind === 'day') pausePlayback();
      dayFraction.set(step / TIME_STEP_COUNT);
    },
    seekDay(index: number) {
      if (playbackKind === 'year') pausePlayback();
      dayIndex.set(index);
    },
  };
}
