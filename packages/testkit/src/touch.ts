import { setTimeout as sleep } from 'node:timers/promises';

interface Point {
  x: number;
  y: number;
}

interface Devtools {
  send(
    method: 'Input.dispatchTouchEvent',
    event: { type: 'touchStart' | 'touchMove' | 'touchEnd'; touchPoints: Point[] },
  ): Promise<unknown>;
}

export async function middleOf(element: {
  boundingBox(): Promise<(Point & { width: number; height: number }) | null>;
}): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) throw new Error('The element is not on screen');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a real finger down in Chromium and leaves it there. Each step of a move takes a frame. */
export async function touchDown(devtools: Devtools, start: Point) {
  let at = start;
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [at] });
  return {
    async moveTo(end: Point, steps = 40) {
      for (let step = 1; step <= steps; step++) {
        const between = (axis: 'x' | 'y') => at[axis] + ((end[axis] - at[axis]) * step) / steps;
        const touchPoints = [{ x: between('x'), y: between('y') }];
        await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
      }
      at = end;
    },
    /** A finger that leaves without resting is a fling, after which Chromium swallows a tap. */
    rest: () => sleep(200),
    lift: () => devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
