import roads from '../data/roads.json';

export interface RoadPath {
  /** Town ids, from the origin to the destination. */
  towns: string[];
  km: number;
  minutes: number;
}

export const ROADS: readonly { from: string; to: string; km: number; minutes: number }[] = roads;

/** The quickest way by road. Every town is connected, so only an unknown id throws. */
export function roadBetween(origin: string, destination: string): RoadPath {
  const visited = new Set<string>();
  const frontier: (RoadPath & { end: string })[] = [{ towns: [origin], end: origin, km: 0, minutes: 0 }];
  for (let path = frontier.shift(); path; path = frontier.shift()) {
    const { end, towns, km, minutes } = path;
    if (end === destination) return { towns, km, minutes };
    if (visited.has(end)) continue;
    visited.add(end);
    for (const road of ROADS.filter(({ from, to }) => from === end || to === end)) {
      const next = road.from === end ? road.to : road.from;
      frontier.push({ towns: [...towns, next], end: next, km: km + road.km, minutes: minutes + road.minutes });
    }
    frontier.sort((first, second) => first.minutes - second.minutes);
  }
  throw new RangeError(`No road from ${origin} to ${destination}`);
}
