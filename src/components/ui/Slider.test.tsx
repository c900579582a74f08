import { fireEvent, render, screen } from '@testing-library/react-native';

import { Slider } from './Slider';

function renderSlider(value) {
  const onChange = jest.fn();
  render(
    <Slider accessibilityLabel="Tempo" value={value} min={40} max={160} onChange={onChange} />,
  );
  return { slider: screen.getByRole('adjustable', { name: 'Tempo' }), onChange };
}

test('a screen reader gets the value, not a percentage', () => {
  expect(renderSlider(72).slider).toHaveAccessibilityValue({ text: '72' });
});

test.each([
  ['increment', 72, 73],
  ['decrement', 72, 71],
  ['increment', 160, 160],
  ['decrement', 40, 40],
])('the %s action turns %d into %d', (actionName, value, expectedValue) => {
  const { slider, onChange } = renderSlider(value);

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
