import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  Button,
  CheckboxRow,
  CompanyStatusTag,
  ConfirmDialog,
  getRiskTone,
  OfflineBanner,
  RiskLevelTag,
  showToast,
  TextField,
} from '..';
import { renderScreen } from '../../testing';

const renderElement = element => renderScreen(() => element);

test('an unrecognized company status is unknown, not active', async () => {
  await renderElement(<CompanyStatusTag status="dormant" />);
  expect(screen.getByText('Status unknown')).toBeOnTheScreen();
});

test.each([
  ['歇业', 'Suspended · 歇业'],
  ['破产清算', 'In liquidation · 破产清算'],
  ['注销备案', 'Cancellation pending · 注销备案'],
  ['拟吊销', 'Revocation pending · 拟吊销'],
])('the status warning %s is translated', async (warning, expectedLabel) => {
  await renderElement(<CompanyStatusTag status="active" warning={warning} />);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test.each(['incomplete', null])(
  'risk level %p reads "Incomplete data"',
  async level => {
    await renderElement(<RiskLevelTag level={level} />);
    expect(screen.getByText('Incomplete data')).toBeOnTheScreen();
  },
);

test('an incomplete risk level has the neutral tone', () => {
  expect(getRiskTone('incomplete')).toBe('neutral');
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderElement(<Button label="Send" loading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a checkbox row reports the toggled value', async () => {
  const onChange = jest.fn();
  await renderElement(<CheckboxRow title="Risk" checked onChange={onChange} />);
  fireEvent.press(screen.getByRole('checkbox', { checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a text field presents its error as an alert', async () => {
  await renderElement(<TextField label="E-mail" error="Enter an address" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address');
});

test('the offline banner names the time of the data', async () => {
  await renderElement(<OfflineBanner asOf={new Date(2026, 0, 10, 9, 38)} />);
  expect(
    screen.getByText('Offline – data as of 10 Jan 2026, 09:38'),
  ).toBeOnTheScreen();
});

test('cancelling a dialog does not confirm it', async () => {
  const onAnswer = jest.fn();
  await renderElement(
    <ConfirmDialog
      visible
      title="Delete?"
      onConfirm={() => onAnswer('confirm')}
      onCancel={() => onAnswer('cancel')}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(onAnswer.mock.calls).toEqual([['cancel']]);
});

test('showToast displays its message', async () => {
  await renderElement(null);
  act(() => showToast({ message: 'Copied' }));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
