import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet, View } from 'react-native';

import { AppText, BottomActionBar, Button, FactsStrip } from '..';
import { renderScreen } from '../../testing';

function renderInWindow(element, { width = 390, fontScale = 1 }) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
  return renderScreen(() => element);
}

/** Returns true if `element` or one of its ancestors is a row. */
function isInRow(element) {
  if (element === null) return false;
  const style = StyleSheet.flatten(element.props.style);
  return style?.flexDirection === 'row' || isInRow(element.parent);
}

const Icon = () => <View testID="icon" />;
const actionBar = (
  <BottomActionBar>
    <Button label="Monitor" icon={Icon} />
    <Button label="Generate" icon={Icon} />
  </BottomActionBar>
);

test.each([
  ['body', 2],
  ['headline', 1.5],
])('%s text scales up to %d times', async (variant, expectedScale) => {
  await renderScreen(() => <AppText variant={variant}>Text</AppText>);

  expect(screen.getByText('Text')).toHaveProp(
    'maxFontSizeMultiplier',
    expectedScale,
  );
});

test.each([
  [{ width: 390 }, 2],
  [{ width: 320 }, 0],
  [{ fontScale: 1.3 }, 0],
])('two actions in the window %j have %d icons', async (window, iconCount) => {
  await renderInWindow(actionBar, window);

  expect(screen.queryAllByTestId('icon')).toHaveLength(iconCount);
});

describe.each([
  [1.3, true],
  [1.5, false],
])('at font scale %d', (fontScale, isRowExpected) => {
  const layout = isRowExpected ? 'row' : 'column';

  test(`actions form a ${layout}`, async () => {
    await renderInWindow(actionBar, { fontScale });

    const [button] = screen.UNSAFE_getAllByType(Button);
    expect(isInRow(button)).toBe(isRowExpected);
  });

  test(`facts form a ${layout}`, async () => {
    const facts = [{ label: 'Founded', value: '2016-03-18' }];
    await renderInWindow(<FactsStrip facts={facts} />, {
      fontScale,
    });

    expect(isInRow(screen.getByText('Founded'))).toBe(isRowExpected);
  });
});
