import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';
import { THEMES } from '../../shared/theme/theme';
import { updateSettings } from '../../store/settingsActions';

const LIGHT_TEXT_STYLE = { color: THEMES.light.colors.text };

async function chooseLightThemeWithJournalHidden() {
  const context = await renderApp({ settings: { theme: 'dark' } });
  await pressControl('tab', 'Journal');
  await pressControl('tab', 'Tools');
  await act(() => updateSettings(context, { theme: 'light' }));
}

function getHeading(name) {
  return screen
    .getAllByText(name, { includeHiddenElements: true })
    .find(({ props }) => props.role === 'heading');
}

describe('a new theme', () => {
  it('reaches the selected tab at once', async () => {
    await chooseLightThemeWithJournalHidden();

    expect(getHeading('Tools')).toHaveStyle(LIGHT_TEXT_STYLE);
  });

  it('reaches a hidden tab within a second', async () => {
    await chooseLightThemeWithJournalHidden();

    await act(async () => jest.advanceTimersByTime(1_000));

    expect(getHeading('Journal')).toHaveStyle(LIGHT_TEXT_STYLE);
  });

  it('reaches a hidden tab as soon as it is selected', async () => {
    await chooseLightThemeWithJournalHidden();

    await pressControl('tab', 'Journal');

    expect(getHeading('Journal')).toHaveStyle(LIGHT_TEXT_STYLE);
  });
});
