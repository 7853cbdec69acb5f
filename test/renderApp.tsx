import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppRoot } from '../src/app/App';
import { AppProviders } from '../src/app/AppProviders';
import { PAGE_LOADERS } from '../src/app/navigation/pages';
import type { PageName, PageParams } from '../src/shared/navigation/routes';
import { createTestContext, type TestOptions } from './createTestContext';

const Stack = createNativeStackNavigator();

/** Lets pending promises, such as a store action, finish inside `act`. */
export async function flushPromises() {
  await act(async () => {});
}

/** Renders the whole app: Garden, or Onboarding when `records` has no garden. */
export async function renderApp(options?: TestOptions) {
  const context = await createTestContext(options);
  render(<AppRoot context={context} />);
  await flushPromises();
  return context;
}

async function renderStack(
  route: { name: string; params?: object },
  options?: TestOptions,
  element?: ReactElement,
) {
  const context = await createTestContext(options);
  render(
    <AppProviders context={context}>
      <NavigationContainer initialState={{ index: 1, routes: [{ name: 'Previous' }, route] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous">{() => null}</Stack.Screen>
          <Stack.Screen name="Component">{() => element}</Stack.Screen>
          {Object.entries(PAGE_LOADERS).map(([name, loadPage]) => (
            <Stack.Screen key={name} name={name} getComponent={loadPage} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushPromises();
  return context;
}

/** Renders one page above an empty one, without the tabs or the app's background work. */
export function renderPage<Name extends PageName>(
  name: Name,
  params?: PageParams[Name],
  options?: TestOptions,
) {
  return renderStack({ name, params }, options);
}

export function renderComponent(element: ReactElement, options?: TestOptions) {
  return renderStack({ name: 'Component' }, options, element);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPromises();
}

export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent(screen.getByTestId('date-picker'), 'pick', date);
  await flushPromises();
}
