import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton, renderComponent } from '../../../test/renderApp';
import { Button } from '../ui/Button';
import { SearchField } from './SearchField';

function LaggingSearch() {
  const [value, setValue] = useState('tom');
  return (
    <>
      <SearchField label="Search" value={value} onChangeText={() => {}} />
      <Button label="Reset" onPress={() => setValue('')} />
    </>
  );
}

it('shows typed text before value changes', async () => {
  await renderComponent(<LaggingSearch />);

  fireEvent.changeText(screen.getByLabelText('Search'), 'toma');

  expect(screen.getByLabelText('Search').props.value).toBe('toma');
});

it('follows a change of value', async () => {
  await renderComponent(<LaggingSearch />);

  await pressButton('Reset');

  expect(screen.getByLabelText('Search').props.value).toBe('');
});
