// Checks what dependency-cruiser's rules cannot say. It reads that tool's JSON on standard input.
import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { json } from 'node:stream/consumers';
import type { ICruiseResult } from 'dependency-cruiser';

const isSource = (path: string): boolean =>
  /^(apps|packages)\/.*\.tsx?$/.test(path) && !/\.test\.|\/(testing|node_modules)\//.test(path);
const modules = ((await json(process.stdin)) as ICruiseResult).modules.filter(({ source }) => isSource(source));

function grouped(pairs: string[][]): Map<string, Set<string>> {
  const groups = new Map<string, Set<string>>();
  for (const [key = '', value = ''] of pairs) groups.set(key, (groups.get(key) ?? new Set<string>()).add(value));
  return groups;
}

/** A folder and its subfolder count as two. Imports of types count too, except those of the contract's by the rules. */
function folderCycles(): string[] {
  const imports = grouped(
    modules.flatMap(({ source, dependencies }) =>
      dependencies
        .filter(({ resolved }) => isSource(resolved) && dirname(resolved) !== dirname(source))
        .filter(({ resolved }) => !(source.includes('/src/rules/') && resolved.includes('/src/contract/')))
        .map(({ resolved }) => [dirname(source), dirname(resolved)]),
    ),
  );
  const visited = new Set<string>();
  function cyclesFrom(folder: string, way: string[]): string[] {
    if (way.includes(folder))
      return [`A cycle between folders: ${[...way.slice(way.indexOf(folder)), folder].join(' → ')}`];
    if (visited.has(folder)) return [];
    visited.add(folder);
    return [...(imports.get(folder) ?? [])].flatMap((next) => cyclesFrom(next, [...way, folder]));
  }
  return [...imports.keys()].flatMap((folder) => cyclesFrom(folder, []));
}

const WRITE = /\b(?:INSERT INTO|UPDATE|DELETE FROM)\s+([a-z_]+)|\b(?:insertRows|updateRow|pruning)\([^']*'([a-z_]+)'/g;

/** The demo is left out, since it fills tables with a past that no call could give them. */
function tablesWithSeveralWriters(): string[] {
  const writers = grouped(
    modules
      .filter(({ source }) => /^apps\/api\/src\/(?!demo)/.test(source))
      .flatMap(({ source }) =>
        [...readFileSync(source, 'utf8').matchAll(WRITE)].map(([, inSql, inCall = '']) => [
          inSql ?? inCall,
          /modules\/(\w+)\//.exec(source)?.[1] ?? dirname(source),
        ]),
      ),
  );
  if (!writers.has('tickets')) return ['No write to a table was found, so this check is broken.'];
  return [...writers].flatMap(([table, areas]) =>
    areas.size > 1 ? `${table} is written by ${[...areas].join(' and ')}` : [],
  );
}

const faults = [...folderCycles(), ...tablesWithSeveralWriters()];
console.log(faults.join('\n') || 'No folders are in a cycle, and each table has one writer.');
process.exitCode = Number(faults.length > 0);
