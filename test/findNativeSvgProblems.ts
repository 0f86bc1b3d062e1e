/** A host element of a rendered tree. */
export interface HostElement {
  readonly type: string;
  readonly props: Readonly<Record<string, unknown>>;
  readonly children: readonly (HostElement | string)[];
}

/** Android keeps one bitmap of the whole canvas for each translucent group or text element. */
export const MAX_TRANSLUCENT_GROUP_COUNT = 3;

const GROUP_TYPES = ['RNSVGGroup', 'RNSVGText', 'RNSVGTSpan'];
const DEFINITION_TYPES = ['RNSVGClipPath', 'RNSVGLinearGradient', 'RNSVGRadialGradient'];
const ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, z: 0 };
const SEGMENT_PATTERN = /([mlhvcsqtaz])([^mlhvcsqtaz]*)/gi;
const NUMBER = String.raw`\s*[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?\s*,?`;
const FLAG = String.raw`\s*[01],?`;

function isSegmentValid(command: string, argumentText: string): boolean {
  const argumentCount = ARGUMENT_COUNTS[command.toLowerCase() as keyof typeof ARGUMENT_COUNTS];
  const patterns = Array.from({ length: argumentCount }, (_, index) =>
    argumentCount === ARGUMENT_COUNTS.a && (index === 3 || index === 4) ? FLAG : NUMBER,
  );
  let remainingText = argumentText.trim();
  if (argumentCount === 0) return remainingText === '';
  do {
    for (const pattern of patterns) {
      const match = new RegExp(`^${pattern}`).exec(remainingText);
      if (!match) return false;
      remainingText = remainingText.slice(match[0].length);
    }
  } while (remainingText !== '');
  return true;
}

/** A browser draws invalid path data up to the error. Android's parser throws. */
export function isPathDataValid(pathData: string): boolean {
  if (pathData.trim() === '') return true;
  return (
    /^\s*m/i.test(pathData) &&
    [...pathData.matchAll(SEGMENT_PATTERN)].every(([, command, argumentText]) =>
      isSegmentValid(command, argumentText),
    )
  );
}

function listElements(element: HostElement): HostElement[] {
  const children = element.children.filter((child) => typeof child !== 'string');
  return [element, ...children.flatMap(listElements)];
}

function hasNonFiniteNumber(value: unknown): boolean {
  if (Array.isArray(value)) return value.some(hasNonFiniteNumber);
  return typeof value === 'number' && !Number.isFinite(value);
}

function listReferences({ props }: HostElement): unknown[] {
  const brushes = [props.fill, props.stroke] as ({ brushRef?: string } | null | undefined)[];
  return [props.clipPath, ...brushes.map((brush) => brush?.brushRef)].filter(Boolean);
}

function findElementProblems(element: HostElement, definedNames: Set<unknown>): string[] {
  const { type, props } = element;
  const problems = [
    ...Object.keys(props)
      .filter((name) => hasNonFiniteNumber(props[name]))
      .map((name) => `${type}.${name} is not finite`),
    ...listReferences(element)
      .filter((name) => !definedNames.has(name))
      .map((name) => `${type} references ${String(name)}, which its Svg does not define`),
  ];
  if (typeof props.d === 'string' && !isPathDataValid(props.d)) {
    problems.push(`Invalid path data: ${props.d.slice(0, 200)}`);
  }
  if (Array.isArray(props.strokeDasharray)) {
    const lengths = props.strokeDasharray.map(Number);
    if (!lengths.every((length) => length >= 0) || !lengths.some((length) => length > 0)) {
      problems.push(`Invalid strokeDasharray: [${lengths.join(', ')}]`);
    }
  }
  return problems;
}

function findCanvasProblems(canvas: HostElement): string[] {
  const elements = listElements(canvas);
  const definedNames = new Set(
    elements.filter(({ type }) => DEFINITION_TYPES.includes(type)).map(({ props }) => props.name),
  );
  const problems = elements.flatMap((element) => findElementProblems(element, definedNames));
  const translucentGroupCount = elements.filter(
    ({ type, props }) => GROUP_TYPES.includes(type) && (props.opacity ?? 1) !== 1,
  ).length;
  if (translucentGroupCount > MAX_TRANSLUCENT_GROUP_COUNT) {
    problems.push(`${translucentGroupCount} groups set opacity; use fillOpacity and strokeOpacity`);
  }
  return problems;
}

/** Lists what a browser tolerates in the SVG below `root`, and native react-native-svg does not. */
export function findNativeSvgProblems(root: HostElement): string[] {
  return listElements(root)
    .filter(({ type }) => type.startsWith('RNSVGSvgView'))
    .flatMap(findCanvasProblems);
}
