import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { emulateAndroidBackButton } from '../../../../test/androidBackButton';
import {
  buildBed,
  buildHarvest,
  buildObstacle,
  buildPlanting,
  buildTask,
} from '../../../../test/recordBuilders';
import { fillField, flushPromises, pressButton, pressControl, renderPage } from '../../../../test/renderApp';

function renderExistingBed(records = {}, options = {}) {
  return renderPage(
    'BedEditor',
    { bedId: 'bed' },
    { records: { beds: [buildBed()], ...records }, ...options },
  );
}

async function openShadeStep() {
  await fillField('Name', 'Herb bed');
  await pressButton('Next');
  await pressButton('Next');
}

async function dragFirstObstacle(translationY) {
  const events = [0, 0, translationY].map((distance) => ({ translationX: 0, translationY: distance }));
  await act(async () => fireGestureHandler(getByGestureTestId('obstacle-handle-0'), events));
  await flushPromises();
}

describe('BedEditorPage with a new bed', () => {
  it('goes back one step on Android’s back button', async () => {
    const { pressBackButton } = emulateAndroidBackButton();
    await renderPage('BedEditor');
    await openShadeStep();

    await pressBackButton();

    expect(screen.getByText('Which way does it face?')).toBeOnTheScreen();
  });

  it('saves the name, facing and obstacles, and opens the bed', async () => {
    const { store } = await renderPage('BedEditor');

    await fillField('Name', ' East bed ');
    await pressButton('Next');
    await pressControl('radio', 'Face east');
    await pressButton('Next');
    await pressButton('Add a fence');
    await fillField('Height', '3');
    await fillField('Distance', '1');
    await pressButton('Save bed');

    expect(store.getState().records).toMatchObject({
      beds: [{ name: 'East bed', facingDeg: 90, widthM: 2.4, lengthM: 1.2 }],
      obstacles: [{ type: 'fence', bearingDeg: 270, distanceM: 1, heightM: 3, widthM: 6 }],
    });
    expect(await screen.findByRole('button', { name: 'Sun ribbon' })).toBeOnTheScreen();
  });

  it.each(['1,5', '1.5'])('reads a width of "%s" as 1.5 m', async (text) => {
    const { store } = await renderPage('BedEditor');

    await fillField('Width', text);
    await openShadeStep();
    await pressButton('Save bed');

    expect(store.getState().records.beds[0].widthM).toBe(1.5);
  });

  it.each([
    ['1,5,2', 'This has more than one decimal point or comma.'],
    ['51', 'Enter 0.1 to 50 m.'],
  ])('stays on the first step for a width of "%s" until it is corrected', async (text, message) => {
    await renderPage('BedEditor');

    await fillField('Name', 'Herb bed');
    await fillField('Width', text);
    await pressButton('Next');
    expect(screen.getByText(message)).toBeOnTheScreen();

    await fillField('Width', '2');
    expect(screen.queryByText(message)).toBeNull();
  });

  it('stores a size typed in feet as metres', async () => {
    const { store } = await renderPage('BedEditor', undefined, { settings: { units: 'imperial' } });

    await fillField('Width', '4');
    await fillField('Length', '100');
    await openShadeStep();
    await pressButton('Save bed');

    expect(store.getState().records.beds[0]).toMatchObject({ widthM: 1.2192, lengthM: 30.48 });
  });

  it('asks before discarding what was typed', async () => {
    await renderPage('BedEditor');

    await fillField('Name', 'Herb bed');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Herb bed');
  });

  it('keeps the form when the write fails', async () => {
    const { services } = await renderPage('BedEditor');
    await openShadeStep();
    await pressButton('Add a tree');
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('disk full'));

    await pressButton('Save bed');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('8');
  });

  it('refuses a 501st bed before anything is typed', async () => {
    const beds = Array.from({ length: 500 }, (_, index) => buildBed({ id: `bed-${index}` }));

    await renderPage('BedEditor', undefined, { records: { beds } });

    expect(screen.getByText(/up to 500 beds/)).toBeOnTheScreen();
  });
});

describe('BedEditorPage with an existing bed', () => {
  const imperial = { settings: { units: 'imperial' } };

  it('reopens a bed of 4 by 100 feet as typed', async () => {
    await renderExistingBed({ beds: [buildBed({ widthM: 1.2192, lengthM: 30.48 })] }, imperial);

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('4');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('100');
  });

  it('keeps a metric size exact when only the name is edited in feet', async () => {
    const { store } = await renderExistingBed({}, imperial);

    await fillField('Name', 'Herb bed');
    await pressButton('Save bed');

    expect(store.getState().records.beds[0]).toMatchObject({ name: 'Herb bed', widthM: 2.4, lengthM: 1.2 });
  });

  it('updates the fields and the bars when an obstacle is dragged', async () => {
    await renderExistingBed({ obstacles: [buildObstacle({ bearingDeg: 0, distanceM: 1.5 })] });
    await pressControl('tab', 'Shade');
    expect(screen.getByText('Full sun')).toBeOnTheScreen();

    await dragFirstObstacle(115);

    expect(screen.getByLabelText('Bearing')).toHaveDisplayValue('180');
    expect(screen.queryByText('Full sun')).toBeNull();
  });

  it('keeps an obstacle beyond the plan distant when its handle is nudged', async () => {
    await renderExistingBed({ obstacles: [buildObstacle({ bearingDeg: 0, distanceM: 60 })] });
    await pressControl('tab', 'Shade');

    await dragFirstObstacle(3);

    const distanceM = Number(screen.getByLabelText('Distance').props.value);
    expect(distanceM).toBeLessThan(60);
    expect(distanceM).toBeGreaterThan(55);
  });

  it('stores a side as a compass bearing', async () => {
    await renderExistingBed({ obstacles: [buildObstacle({ bearingDeg: 0 })] });
    await pressControl('tab', 'Shade');

    await pressControl('radio', 'Right');

    expect(screen.getByLabelText('Bearing')).toHaveDisplayValue('90');
  });

  it('removes the selected obstacle and keeps the others', async () => {
    const tree = buildObstacle({ type: 'tree', bearingDeg: 90, heightM: 7 });
    const { store } = await renderExistingBed({ obstacles: [buildObstacle(), tree] });
    await pressControl('tab', 'Shade');

    await pressButton('Remove: Fence to the west');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('7');
    await pressButton('Save bed');

    expect(store.getState().records.obstacles).toMatchObject([{ type: 'tree', heightM: 7 }]);
  });

  it('returns to an invalid obstacle when saving from another step', async () => {
    await renderExistingBed({ obstacles: [buildObstacle(), buildObstacle({ type: 'wall' })] });
    await pressControl('tab', 'Shade');
    await fillField('Distance', '0');
    await pressControl('checkbox', 'Wall to the west');
    await pressControl('tab', 'Size');

    await pressButton('Save bed');

    expect(screen.getByText('Enter 0.1 to 500 m.')).toBeOnTheScreen();
  });

  it('offers no 51st obstacle', async () => {
    await renderExistingBed({ obstacles: Array.from({ length: 50 }, () => buildObstacle()) });

    await pressControl('tab', 'Shade');

    expect(screen.getByText(/up to 50 things/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add a fence')).toBeNull();
  });

  it('gives the counts before deleting', async () => {
    const { store } = await renderExistingBed({
      plantings: [buildPlanting(), buildPlanting({ id: 'second' })],
      tasks: [buildTask(), buildTask(), buildTask({ plantingId: 'second' })],
      harvests: [buildHarvest()],
    });

    await pressButton('Delete bed');
    expect(screen.getByText(/2 plantings, 3 tasks and 1 harvest\./)).toBeOnTheScreen();
    await pressButton('Delete');

    expect(store.getState().records).toMatchObject({ beds: [], plantings: [], tasks: [], harvests: [] });
  });
});
