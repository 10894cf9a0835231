import { NavigationContext } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Headline } from './Headline';

test('the turn instruction is announced once it holds still', () => {
  jest.useFakeTimers();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = render(<Headline words="Turn 40° left" detail="" />);
  for (const words of ['Turn 30° left', 'Turn 20° left']) {
    act(() => jest.advanceTimersByTime(200));
    rerender(<Headline words={words} detail="" />);
  }
  act(() => jest.advanceTimersByTime(1000));
  expect(announce.mock.calls).toEqual([['Turn 20° left']]);
});

test('a compass that is not in view says nothing', () => {
  jest.useFakeTimers();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <Headline words="Any way is fine" detail="" />
    </NavigationContext>,
  );
  act(() => jest.advanceTimersByTime(1000));
  expect(announce).not.toHaveBeenCalled();
});
