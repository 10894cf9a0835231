import { sweptBand } from './shadowShape';

const turned = ([x, y], by) => [
  x * Math.cos(by) - y * Math.sin(by),
  x * Math.sin(by) + y * Math.cos(by),
];

function sidesOf({ outer, scaleX, scaleY, inner }) {
  return [
    [1, 0],
    [0, 1],
  ].flatMap((side) => {
    const [x, y] = turned(side, inner);
    return turned([x * scaleX, y * scaleY], outer);
  });
}

test.each([
  [0, { x: 30, y: 40 }, [30, 40, -48, 106]],
  [90, { x: 30, y: 40 }, [30, 40, -108, 46]],
  [180, { x: 40, y: -30 }, [40, -30, 46, 108]],
])(
  'at heading %i° the band runs along the shadow, between the two outermost corners',
  (heading, cast, sides) => {
    const band = sweptBand({ across: 20, along: 50, corner: 5 }, heading, cast);
    expect(sidesOf(band)).toEqual(sides.map((value) => expect.closeTo(value)));
  },
);
