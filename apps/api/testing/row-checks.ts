import { join } from 'node:path';
import ts from 'typescript';
import type { Plugin } from 'vitest/config';

// `db.many<Row>(…)` only claims a type. In tests, each such call also checks its rows against a schema made from it.

const API = join(import.meta.dirname, '..');
const READS = ['one', 'maybe', 'many'];

function apiProgram(): ts.Program {
  const { config } = ts.readConfigFile(join(API, 'tsconfig.json'), (path) => ts.sys.readFile(path)) as {
    config: unknown;
  };
  return ts.createProgram([join(API, 'src/cli.ts')], ts.parseJsonConfigFileContent(config, ts.sys, API).options);
}

/** The source of a zod schema that takes exactly the values of a type, and any more columns. */
function schemaOf(checker: ts.TypeChecker, type: ts.Type): string {
  const all = (types: readonly ts.Type[]): string => types.map((part) => schemaOf(checker, part)).join();
  if (type.isUnion()) return `$z.union([${all(type.types)}])`;
  if (type.flags & ts.TypeFlags.Literal) return `$z.literal(${checker.typeToString(type)})`;
  if (type.flags & ts.TypeFlags.StringLike) return '$z.string()';
  if (type.flags & (ts.TypeFlags.Number | ts.TypeFlags.Null | ts.TypeFlags.Undefined))
    return `$z.${checker.typeToString(type)}()`;
  if (checker.isArrayLikeType(type)) {
    const isFixed =
      checker.isTupleType(type) &&
      !((type as ts.TupleTypeReference).target.combinedFlags & ts.ElementFlags.NonRequired);
    const items = all(checker.getTypeArguments(type as ts.TypeReference));
    return isFixed ? `$z.tuple([${items}])` : `$z.array($z.union([${items}]))`;
  }
  if (!(type.flags & (ts.TypeFlags.Object | ts.TypeFlags.Intersection))) return '$z.unknown()';
  if (type.getProperty('byteLength')) return '$z.instanceof(Uint8Array)';
  const fields = type.getProperties().map((field) => {
    const schema = schemaOf(checker, checker.getTypeOfSymbol(field));
    return `${JSON.stringify(field.name)}:${schema}${field.flags & ts.SymbolFlags.Optional ? '.optional()' : ''}`;
  });
  return `$z.object({${fields.join()}})`;
}

const PRELUDE =
  `import * as $z from 'zod'; const $schemas = {}; const $check = (at, make) => (rows) => {` +
  ` const { error } = ($schemas[at] ??= make()).safeParse(rows);` +
  ` if (error) throw new Error('The rows at ' + at + ' are not of their type: ' + $z.prettifyError(error)); return rows; };`;

/** It adds no line, so that stack traces stay right. */
function withChecks(checker: ts.TypeChecker, file: ts.SourceFile): string {
  const checks: { end: number; source: string }[] = [];
  function visit(node: ts.Node): void {
    node.forEachChild(visit);
    if (!ts.isCallExpression(node) || !ts.isPropertyAccessExpression(node.expression)) return;
    const rows = READS.includes(node.expression.name.text) && checker.getAwaitedType(checker.getTypeAtLocation(node));
    const schema = rows ? schemaOf(checker, rows) : '';
    // A query that only asks whether a row exists claims no columns.
    if (!schema.includes('$z.object')) return;
    const at = `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
    checks.push({ end: node.end, source: `.then($check(${JSON.stringify(at)}, () => ${schema}))` });
  }
  visit(file);
  const checked = checks.reduceRight(
    (text, { end, source }) => text.slice(0, end) + source + text.slice(end),
    file.text,
  );
  return checks.length > 0 ? PRELUDE + checked : checked;
}

export function rowChecks(): Plugin {
  let program: ts.Program | undefined;
  return {
    name: 'row-checks',
    enforce: 'pre',
    transform(_, path) {
      const file = path.startsWith(join(API, 'src')) && (program ??= apiProgram()).getSourceFile(path);
      return file && program ? { code: withChecks(program.getTypeChecker(), file), map: null } : null;
    },
  };
}
