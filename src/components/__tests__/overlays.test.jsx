import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { Sheet } from '..';
import { renderScreen } from '../../testing';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** Resolves to the sheet's `onClose` and its screen's `navigation`. */
async function renderOpenSheet() {
  const result = { onClose: jest.fn() };
  const renderSheet = ({ navigation }) => {
    result.navigation = navigation;
    return <Sheet visible title="Filters" onClose={result.onClose} />;
  };
  await renderScreen(() => (
    <Stack.Navigator>
      <Stack.Screen name="First">{renderSheet}</Stack.Screen>
      <Stack.Screen name="Second" component={EmptyScreen} />
    </Stack.Navigator>
  ));
  return result;
}

test('a sheet closes when another screen opens', async () => {
  const { navigation, onClose } = await renderOpenSheet();
  expect(onClose).not.toHaveBeenCalled();

  await act(async () => navigation.push('Second'));

  expect(onClose).toHaveBeenCalled();
});

test("a sheet consumes Android's back button and closes", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await renderOpenSheet();

  const results = addEventListener.mock.calls.map(([, handler]) => handler());

  expect(results).toContain(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('toasts appear above the keyboard', async () => {
  const keyboard = { isVisible: true, height: 300 };
  useKeyboardState.mockImplementation(selector => selector(keyboard));

  await renderScreen(EmptyScreen);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(
    keyboard.height,
  );
});
