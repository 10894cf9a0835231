import { caravanFromTemplate, caravanTemplates } from '@caravan/rules';
import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { useAdvice } from './useAdvice';

const caravan = { ...caravanFromTemplate(caravanTemplates[0]), emptyMassKg: 1200, gvmKg: 1500 };

test('advice is not followed while the plan has moved on from it', () => {
  const follow = jest.fn();
  const [before, after] = [[], []].map((items) => ({ caravan, items, follow }));
  const offeredFor = [];
  function useTapsAtEveryPaint(planner) {
    const { advised } = useAdvice(planner);
    useLayoutEffect(() => {
      const isCurrent = advised.items === planner.items;
      offeredFor.push(isCurrent);
      advised.follow(isCurrent);
    });
  }
  renderHook(useTapsAtEveryPaint, { initialProps: before }).rerender(after);
  expect(offeredFor).toEqual([true, false, true]);
  expect(follow.mock.calls).toEqual([[true], [true]]);
});

test('advice waits while it is covered', () => {
  const [before, after] = [[], []].map((items) => ({ caravan, items }));
  const { result, rerender } = renderHook((props) => useAdvice(...props), {
    initialProps: [before, false],
  });
  const { advice } = result.current;
  rerender([before, true]);
  rerender([after, true]);
  expect(result.current.advice).toBe(advice);
  rerender([after, false]);
  expect(result.current.advised.items).toBe(after.items);
});
