import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { buildBed, buildGarden, buildObstacle } from '../../../../test/recordBuilders';
import { pressButton, renderPage } from '../../../../test/renderApp';
import { RibbonPlan } from '../components/RibbonPlan';

const TROMSO = buildGarden({ lat: 69.65, lon: 18.96, tz: 'Europe/Oslo' });
const MELBOURNE = buildGarden({ lat: -37.81, lon: 145, tz: 'Australia/Melbourne' });
const LAST_TIME_STEP = 240;

function renderRibbon(today, records = {}, services = {}) {
  return renderPage(
    'SunRibbon',
    { bedId: 'bed' },
    { today, services, records: { beds: [buildBed()], ...records } },
  );
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function moveSlider(label, value) {
  const slider = screen.UNSAFE_getAllByType(Slider).find(({ props }) => props.accessibilityLabel === label);
  fireEvent(slider, 'valueChange', value);
  await advanceTime(100);
}

function getShadowPath() {
  const nodes = screen.UNSAFE_getAllByProps({ testID: 'ribbon-shadows' });
  return nodes.find(({ props }) => props.jestAnimatedProps).props.jestAnimatedProps.value.d;
}

describe('SunRibbonPage', () => {
  it('shows 0% at December noon behind a 10 m tree 2 m to the south (acceptance check 3)', async () => {
    const tree = buildObstacle({ type: 'tree', bearingDeg: 180, distanceM: 2, heightM: 10, widthM: 6 });

    await renderRibbon('2027-12-15', { obstacles: [tree] });

    expect(screen.getByText('0%')).toBeOnTheScreen();
    expect(screen.getByText('15°')).toBeOnTheScreen();
  });

  it('moves the sun when VoiceOver adjusts the time slider', async () => {
    await renderRibbon('2027-04-15');
    const slider = screen.getByRole('adjustable', { name: 'Time of day' });

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await advanceTime(100);

    expect(screen.UNSAFE_getAllByType(Slider)[0].props.value).toBe(130);
  });

  it('lights an open bed at both ends of the time slider', async () => {
    await renderRibbon('2027-04-15');

    for (const timeStep of [0, LAST_TIME_STEP]) {
      await moveSlider('Time of day', timeStep);
      expect(screen.getByText('100%')).toBeOnTheScreen();
      expect(screen.getByText('0°')).toBeOnTheScreen();
    }
  });

  it('moves the shadows without rendering the plan again', async () => {
    await renderRibbon('2027-04-15', { obstacles: [buildObstacle()] });
    await advanceTime(1000);
    // A render gives every element below it a new props object.
    const getLayerProps = () =>
      screen
        .UNSAFE_getByType(RibbonPlan)
        .findAllByType(Svg)
        .map((layer) => layer.props);
    const initialLayerProps = getLayerProps();
    const initialShadowPath = getShadowPath();

    await moveSlider('Time of day', 200);
    await moveSlider('Day of year', 171);

    expect(screen.getByText('21 June')).toBeOnTheScreen();
    expect(getShadowPath()).not.toBe(initialShadowPath);
    expect(initialLayerProps.length).toBeGreaterThan(0);
    getLayerProps().forEach((props, index) => expect(props).toBe(initialLayerProps[index]));
  });

  it('says when the bed is in sun', async () => {
    await renderRibbon('2027-04-15', { obstacles: [buildObstacle()] });

    expect(screen.getByText(/^In sun from 06:\d\d to 1[34]:\d\d$/)).toBeOnTheScreen();
  });

  it('spans 24 hours in polar day', async () => {
    await renderRibbon('2027-06-21', { gardens: [TROMSO] });

    expect(screen.getByText('The sun does not set')).toBeOnTheScreen();
    for (const timeStep of [0, LAST_TIME_STEP]) {
      await moveSlider('Time of day', timeStep);
      expect(screen.getByText('00:46')).toBeOnTheScreen();
    }
  });

  it('says that the sun does not rise in polar night', async () => {
    await renderRibbon('2027-12-21', { gardens: [TROMSO] });

    expect(screen.getByText('The sun does not rise: 0 hours of sun')).toBeOnTheScreen();
    expect(screen.getByText('0%')).toBeOnTheScreen();
  });

  it.each(['2027-03-02T00:10', '2027-03-02T23:50'])(
    'shows a chosen date on the clock of a Melbourne garden when the phone reads %s',
    async (phoneTime) => {
      await renderRibbon(
        undefined,
        { gardens: [MELBOURNE] },
        { clock: { getNow: () => new Date(phoneTime) } },
      );

      await moveSlider('Day of year', 163);

      expect(screen.getByText('13 June')).toBeOnTheScreen();
      expect(screen.getByText('12:20')).toBeOnTheScreen();
      expect(screen.getByText('29°')).toBeOnTheScreen();
    },
  );

  it('plays the day to sunset and then offers to play again', async () => {
    await renderRibbon('2027-04-15');

    await pressButton('Play the day');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
    await advanceTime(6000);

    expect(screen.getByText('0°')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play the day' })).toBeOnTheScreen();
  });

  it('stops playing the year when the gardener picks a day', async () => {
    await renderRibbon('2027-04-15');

    await pressButton('Play the year');
    await moveSlider('Day of year', 0);
    await advanceTime(500);

    expect(screen.getByText('1 January')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play the year' })).toBeOnTheScreen();
  });

  it('switches between the facing of the bed and north up', async () => {
    await renderRibbon('2027-04-15', { beds: [buildBed({ facingDeg: 90 })] });

    await pressButton('Turn the plan north up');

    expect(screen.getByRole('button', { name: /from its front/ })).toBeOnTheScreen();
  });
});
