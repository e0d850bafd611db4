import { isInView, type Pixel, type Size } from './viewport';

export interface Box extends Pixel, Size {}

/** Where a name could stand: its middle, and its slant in radians. */
export interface Spot extends Pixel {
  angle?: number;
}

export interface Label extends Size {
  /** The best first. */
  spots: Spot[];
  /** Its dot or icon, which is drawn only if the name fits too. */
  symbol?: Box;
}

const GAP = 2;
const STREET_STEP = 40;
/** How far a stretch may bend and still carry a straight name. */
const BEND = 5;

export function boxAround({ x, y }: Pixel, { width, height }: Size): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Below a box, above it, on either side, and then below and above with one end drawn in. */
export function spotsBeside(box: Box, { width, height }: Size): Spot[] {
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const across = (box.width + width) / 2 + GAP + 1;
  const down = (box.height + height) / 2 + GAP + 1;
  const shifted = [0.25, -0.25, 0.5, -0.5].flatMap((share) =>
    [down, -down].map((dy) => ({ x: x + width * share, y: y + dy })),
  );
  return [{ x, y: y + down }, { x, y: y - down }, { x: x + across, y }, { x: x - across, y }, ...shifted];
}

function straightStretches(line: Pixel[]): { from: Pixel; to: Pixel }[] {
  const [from, to] = [line[0], line.at(-1)];
  if (!from || !to) return [];
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const bends = line.map(({ x, y }) => Math.abs((x - from.x) * dy - (y - from.y) * dx) / (Math.hypot(dx, dy) || 1));
  const worst = Math.max(...bends);
  if (worst <= BEND) return [{ from, to }];
  const corner = bends.indexOf(worst);
  return [line.slice(0, corner + 1), line.slice(corner)].flatMap(straightStretches);
}

/** Along the straight stretches that are in view, the longest first, and never upside down. */
export function spotsAlong(lines: Pixel[][], width: number, size: Size): Spot[] {
  return lines
    .flatMap(straightStretches)
    .map(({ from, to }) => ({
      from,
      dx: to.x - from.x,
      dy: to.y - from.y,
      length: Math.hypot(to.x - from.x, to.y - from.y),
    }))
    .filter(({ length }) => length >= width / 2)
    .sort((first, second) => second.length - first.length)
    .flatMap(({ from, dx, dy, length }) => {
      const count = 1 + Math.floor(Math.max(0, length - width) / STREET_STEP);
      return Array.from({ length: count }, (_, index) => {
        const share = 0.5 + ((index - (count - 1) / 2) * STREET_STEP) / length;
        return { x: from.x + dx * share, y: from.y + dy * share, angle: Math.atan(dy / dx) };
      });
    })
    .filter((spot) => isInView(spot, size));
}

function overlap(one: Box, other: Box): boolean {
  return (
    one.x < other.x + other.width + GAP &&
    other.x < one.x + one.width + GAP &&
    one.y < other.y + other.height + GAP &&
    other.y < one.y + one.height + GAP
  );
}

/** A slanted name covers a chain of squares. */
function footprint({ width, height }: Size, { x, y, angle }: Spot): Box[] {
  if (!angle) return [boxAround({ x, y }, { width, height })];
  const count = Math.ceil(width / height);
  return Array.from({ length: count }, (_, index) => {
    const along = (index - (count - 1) / 2) * height;
    return boxAround({ x: x + along * Math.cos(angle), y: y + along * Math.sin(angle) }, { width: height, height });
  });
}

/** Gives each label in turn its first spot that is whole in the frame and clear of all before it. The rest are left out. */
export function placeLabels<Each extends Label>(
  labels: Each[],
  obstacles: Box[],
  frame: Size,
): (Each & { spot: Spot })[] {
  const taken = [...obstacles];
  const isFree = (box: Box): boolean =>
    isInView(box, frame) &&
    isInView({ x: box.x + box.width, y: box.y + box.height }, frame) &&
    !taken.some((other) => overlap(box, other));
  return labels.flatMap((label) => {
    if (label.symbol && !isFree(label.symbol)) return [];
    const spot = label.spots.find((each) => footprint(label, each).every(isFree));
    if (!spot) return [];
    taken.push(...footprint(label, spot), ...(label.symbol ? [label.symbol] : []));
    return [{ ...label, spot }];
  });
}
