import { getTrecena, TRECENAS } from '../wheelLayout';
import { findTrecenaAt, getDaySector, getTrecenaCentreAngle } from './geometry';
import { getPolarPoint, getSectorBounds, rotatePath } from './polar';

const DAY_INDEXES = Array.from({ length: 260 }, (_, dayIndex) => dayIndex);

describe('findTrecenaAt', () => {
  test('finds each trecena at the centre of its slab', () => {
    const found = TRECENAS.map((trecena) =>
      findTrecenaAt(getPolarPoint(127, getTrecenaCentreAngle(trecena))),
    );
    expect(found).toEqual(TRECENAS);
  });

  test('finds the trecena of each day at the tip of its segment', () => {
    const found = DAY_INDEXES.map(getDaySector).map(({ outerRadius, endAngle }) =>
      findTrecenaAt(getPolarPoint(outerRadius, endAngle)),
    );
    expect(found).toEqual(DAY_INDEXES.map(getTrecena));
  });

  test('separates trecenas 20 and 1 at the top', () => {
    expect(findTrecenaAt({ x: -0.1, y: -150 })).toBe(20);
    expect(findTrecenaAt({ x: 0, y: -150 })).toBe(1);
  });

  test.each([0, 75, 216])('finds nothing at radius %d', (radius) => {
    expect(findTrecenaAt(getPolarPoint(radius, 45))).toBeUndefined();
  });
});

test('day segments run clockwise without overlapping', () => {
  const overlapping = DAY_INDEXES.slice(1).filter(
    (dayIndex) => getDaySector(dayIndex).startAngle <= getDaySector(dayIndex - 1).endAngle,
  );
  expect(overlapping).toEqual([]);
});

test('rotatePath turns points and keeps the parameters of arcs', () => {
  expect(rotatePath('M1,-10A10 10 0 0 1 10,2Z', 90)).toBe('M10.00,1.00A10 10 0 0 1 -2.00,10.00Z');
});

test('getSectorBounds includes the bulge of an arc that crosses an axis', () => {
  const sector = { startAngle: 0, endAngle: 60, innerRadius: 50, outerRadius: 100 };
  expect(getSectorBounds(sector, -30, 0).y).toBeCloseTo(-100);
});
