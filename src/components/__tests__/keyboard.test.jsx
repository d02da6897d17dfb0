import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { ConfirmDialog, Screen, Sheet } from '..';
import { renderScreen } from '../../testing';

jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/mock'),
);
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

const FormScreen = () => <Screen scroll footer={<Text>Submit</Text>} />;

test('the footer moves with the keyboard', async () => {
  await renderScreen(FormScreen);

  expect(screen.UNSAFE_getByType('KeyboardStickyView')).toHaveTextContent(
    'Submit',
  );
});

test('the focused field stays above the footer', async () => {
  const layout = { height: 200 };
  await renderScreen(FormScreen);

  fireEvent(screen.getByText('Submit'), 'layout', { nativeEvent: { layout } });

  const scrollView = screen.UNSAFE_getByType('KeyboardAwareScrollView');
  expect(scrollView.props.bottomOffset).toBeGreaterThan(layout.height);
});

test.each([
  ['a sheet', () => <Sheet visible title="Filters" onClose={() => {}} />],
  ['a dialog', () => <ConfirmDialog visible title="Discard?" />],
])('%s dismisses the keyboard', async (name, component) => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await renderScreen(component);

  expect(dismiss).toHaveBeenCalled();
});
