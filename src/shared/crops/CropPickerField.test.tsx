import { screen } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';
import { buildJournalEntry } from '../../../test/recordBuilders';
import { fillField, pressButton, pressControl, renderComponent } from '../../../test/renderApp';
import { createCropDraft } from '../../domain/crops/customCrop';
import { CropPickerField } from './CropPickerField';

const OCA = { ...createCropDraft({ name: 'Oca', scientificName: null }), id: 'oca' };

function ControlledField(props: Partial<ComponentProps<typeof CropPickerField>>) {
  const [cropId, setCropId] = useState<string | null>(null);
  return <CropPickerField value={cropId} onChange={(crop) => setCropId(crop.id)} {...props} />;
}

describe('CropPickerField', () => {
  it('chooses a crop found by its American name', async () => {
    await renderComponent(<ControlledField />);

    await pressButton('Crop: Choose a crop');
    await fillField('Search crops', 'zucchini');
    await pressControl('radio', 'Courgette, Zucchini');

    expect(screen.getByRole('button', { name: 'Crop: Courgette' })).toBeTruthy();
  });

  it('lists one category at a time', async () => {
    await renderComponent(<ControlledField isInitiallyOpen />);

    await pressControl('tab', 'Herbs');

    expect(screen.getByRole('radio', { name: 'Basil' })).toBeTruthy();
    expect(screen.queryByRole('radio', { name: 'Tomato' })).toBeNull();
  });

  it('offers only the crops in cropIds', async () => {
    await renderComponent(<ControlledField isInitiallyOpen cropIds={['kale', 'mint']} />);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Add your own crop' })).toBeNull();
  });

  it('creates and chooses a crop named after a search without results', async () => {
    await renderComponent(<ControlledField isInitiallyOpen />);

    await fillField('Search crops', 'Oca');
    await pressButton('Add your own crop');
    await pressButton('Save crop');

    expect(await screen.findByRole('button', { name: 'Crop: Oca' })).toBeTruthy();
  });

  it('fills the family from the scientific name of initialCustomCrop', async () => {
    await renderComponent(
      <ControlledField initialCustomCrop={{ name: 'Foxglove', scientificName: 'Digitalis purpurea' }} />,
    );

    expect(screen.getByRole('button', { name: 'Plant family: Foxglove family' })).toBeTruthy();
  });

  it.each([
    ['Crop name', ' TOMATO ', /already a crop called Tomato/],
    ['Days to maturity', '400', 'Enter a number from 1 to 365.'],
  ])('refuses %s "%s" with the cause', async (label, text, expectedMessage) => {
    await renderComponent(<ControlledField initialCustomCrop={OCA} />);

    await fillField(label, text);
    await pressButton('Save crop');

    expect(await screen.findByText(expectedMessage)).toBeTruthy();
  });

  it('keeps the form open when the write fails', async () => {
    const { services } = await renderComponent(<ControlledField initialCustomCrop={OCA} />);
    services.database.failingStatementIndex = 0;

    await pressButton('Save crop');

    expect(await screen.findByText(/could not be saved/)).toBeTruthy();
    expect(screen.getByDisplayValue('Oca')).toBeTruthy();
  });

  it('deletes an unused custom crop', async () => {
    await renderComponent(<ControlledField isInitiallyOpen />, { records: { customCrops: [OCA] } });

    await pressButton('Edit Oca');
    await pressButton('Delete this crop');

    expect(await screen.findByText('Oca deleted')).toBeTruthy();
    expect(screen.queryByRole('radio', { name: 'Oca' })).toBeNull();
  });

  it('explains why a crop in use cannot be deleted', async () => {
    const records = { customCrops: [OCA], journalEntries: [buildJournalEntry({ cropId: OCA.id })] };
    await renderComponent(<ControlledField isInitiallyOpen />, { records });

    await pressButton('Edit Oca');

    expect(screen.getByText(/can be deleted once no planting/)).toBeTruthy();
  });
});
