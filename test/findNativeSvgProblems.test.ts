import {
  findNativeSvgProblems,
  isPathDataValid,
  MAX_TRANSLUCENT_GROUP_COUNT,
  type HostElement,
} from './findNativeSvgProblems';

function createElement(
  type: string,
  props: HostElement['props'],
  children: HostElement[] = [],
): HostElement {
  return { type, props, children };
}

function createCanvas(...children: HostElement[]): HostElement {
  return createElement('RNSVGSvgView', {}, children);
}

describe('isPathDataValid', () => {
  it.each(['', 'M1-2.5.5 3z', 'M0 0l1e-7,2', 'M0 0a4 4 0 014 4'])('accepts "%s"', (pathData) => {
    expect(isPathDataValid(pathData)).toBe(true);
  });

  it.each(['L1 2', 'M1', 'M', 'MNaN 0', 'M0 0h--1', 'M0 0z1 2', 'M0 0hundefined'])(
    'rejects "%s"',
    (pathData) => {
      expect(isPathDataValid(pathData)).toBe(false);
    },
  );
});

describe('findNativeSvgProblems', () => {
  it.each([
    ['invalid path data', { d: 'L1 2' }],
    ['a matrix with NaN', { matrix: [1, 0, 0, 1, NaN, 0] }],
    ['a negative dash length', { strokeDasharray: [-1, 2] }],
  ])('reports %s', (_name, props) => {
    expect(findNativeSvgProblems(createCanvas(createElement('RNSVGPath', props)))).toHaveLength(1);
  });

  it('reports a gradient that only another Svg defines', () => {
    const root = createElement('View', {}, [
      createCanvas(createElement('RNSVGLinearGradient', { name: 'sky' })),
      createCanvas(createElement('RNSVGPath', { fill: { brushRef: 'sky' } })),
    ]);
    expect(findNativeSvgProblems(root)).toHaveLength(1);
  });

  it('reports more than MAX_TRANSLUCENT_GROUP_COUNT translucent groups', () => {
    const groups = Array.from({ length: MAX_TRANSLUCENT_GROUP_COUNT + 1 }, () =>
      createElement('RNSVGGroup', { opacity: 0.5 }),
    );
    expect(findNativeSvgProblems(createCanvas(...groups))).toHaveLength(1);
  });
});
