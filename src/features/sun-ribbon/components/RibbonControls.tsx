import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addDays } from '../../../domain/dates/isoDate';
import { computeSunlitShare } from '../../../domain/sun/bedScene';
import { computeDayLight, toMinutesFromNoon } from '../../../domain/sun/dayLight';
import { createGardenClock } from '../../../domain/sun/gardenClock';
import { computeSolarDay } from '../../../domain/sun/solarDay';
import { computeSunVector, toSolarPosition } from '../../../domain/sun/solarPosition';
import { MONTH_INDEXES } from '../../../domain/sun/sunSamples';
import { formatDay, formatMonth } from '../../../shared/format/dateText';
import { spacing } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { DeferredContent } from '../../../shared/ui/DeferredContent';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Stack';
import { describeDayEnds, describeDayLight } from '../dayText';
import { TIME_STEP_COUNT, usePlayhead } from '../hooks/usePlayhead';
import type { RibbonModel } from '../hooks/useRibbonModel';
import { RibbonReadout } from './RibbonReadout';
import { RibbonSlider } from './RibbonSlider';
import { DayTrack, YearTrack } from './SliderTracks';

/** Everything that depends on the date and not on the time of day. */
function useRibbonDay({ garden, scene, firstDate, firstEpochDay }: RibbonModel, dayIndex: number) {
  const formatTime = useMemo(() => createGardenClock(garden), [garden]);
  return useMemo(() => {
    const day = computeSolarDay(garden, firstEpochDay + dayIndex);
    const dayLight = computeDayLight(scene, day);
    return {
      day,
      dayLight,
      formatTime,
      dateText: formatDay(addDays(firstDate, dayIndex)),
      sentence: describeDayLight(day, dayLight, formatTime),
      endCaptions: describeDayEnds(day, formatTime),
    };
  }, [dayIndex, firstDate, firstEpochDay, formatTime, garden, scene]);
}

/** The only part of the page that React renders again while the sun moves. */
export function RibbonControls({ model }: { model: RibbonModel }) {
  const { t } = useTranslation('sunRibbon');
  const playhead = usePlayhead(model);
  const { day, dayLight, formatTime, dateText, sentence, endCaptions } = useRibbonDay(
    model,
    playhead.dayIndex,
  );
  const monthCaptions = useMemo(() => MONTH_INDEXES.map((index) => formatMonth(index, 'narrowMonth')), []);

  const minutesFromNoon = toMinutesFromNoon(day, playhead.timeStep / TIME_STEP_COUNT);
  const sun = computeSunVector(day.path, minutesFromNoon);
  const percent = Math.round(100 * computeSunlitShare(model.scene, sun));
  const degrees = String(Math.round(toSolarPosition(sun).elevationDeg)).replace('-', '−');
  const time = formatTime(day, minutesFromNoon);
  const hasSun = dayLight.periods.length > 0;

  return (
    <>
      <Row style={styles.readouts}>
        <RibbonReadout
          value={t('sunlitShare', { percent })}
          caption={t('sunlitShareCaption')}
          tone={percent > 0 ? 'yellow' : 'slate'}
        />
        <RibbonReadout value={time} caption={dateText} />
        <RibbonReadout value={t('elevation', { degrees })} caption={t('elevationCaption')} />
      </Row>
      <Card style={styles.card}>
        <RibbonSlider
          label={t('timeOfDay')}
          value={playhead.timeStep}
          maxValue={TIME_STEP_COUNT}
          valueText={t('timeValue', { time, percent })}
          onChange={playhead.seekTime}
          captions={endCaptions}
          playLabel={t('play.day')}
          isPlaying={playhead.playbackKind === 'day'}
          onTogglePlayback={() => playhead.togglePlayback('day')}
        >
          <DeferredContent>
            <DayTrack sunlitShares={dayLight.sunlitShares} />
          </DeferredContent>
        </RibbonSlider>
        <RibbonSlider
          label={t('dayOfYear')}
          value={playhead.dayIndex}
          maxValue={model.lastDayIndex}
          valueText={dateText}
          onChange={playhead.seekDay}
          captions={monthCaptions}
          playLabel={t('play.year')}
          isPlaying={playhead.playbackKind === 'year'}
          onTogglePlayback={() => playhead.togglePlayback('year')}
        >
          <YearTrack monthlyHours={model.bed.monthlyEffHours} />
        </RibbonSlider>
        {/* Last, so that a sentence that wraps does not move a slider under the gardener's finger. */}
        <Row style={styles.sentence}>
          <Icon name={hasSun ? 'white-balance-sunny' : 'weather-cloudy'} tone={hasSun ? 'yellow' : 'slate'} />
          <AppText variant="bodyStrong">{sentence}</AppText>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  readouts: { alignItems: 'flex-start' },
  card: { gap: spacing.sm, padding: spacing.md },
  sentence: { justifyContent: 'center', padding: spacing.xs },
});
