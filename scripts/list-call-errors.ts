// Follows each route's handler through the source, and lists the error codes that it can reach, for the OpenAPI file.
// With --check, it writes nothing, and fails if the list is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { format, resolveConfig } from 'prettier';
import ts from 'typescript';
import type { Call } from '../packages/core/src/contract/common/call';
import { ERRORS } from '../packages/core/src/contract/errors';
import { ROOT } from './toolbox.mjs';

const LIST = join(ROOT, 'apps/api/src/system/call-errors.json');

const files = ts.sys.readDirectory(ROOT, ['.ts'], ['**/*.test.ts'], ['apps/api/src', 'packages/core/src']);
const program = ts.createProgram(files, {
  moduleResolution: ts.ModuleResolutionKind.Bundler,
  lib: ['lib.es2023.d.ts'],
  noResolve: true,
});
const checker = program.getTypeChecker();

function descendants(node: ts.Node, found: ts.Node[] = []): ts.Node[] {
  found.push(node);
  node.forEachChild((child) => void (ts.isTypeNode(child) || descendants(child, found)));
  return found;
}
const everything = program.getSourceFiles().flatMap((file) => descendants(file));
const typedMembers = everything
  .filter(ts.isVariableDeclaration)
  .flatMap(({ type, initializer }) =>
    type && initializer && ts.isObjectLiteralExpression(initializer)
      ? initializer.properties.map((member) => ({ name: `${type.getText()}.${member.name?.getText()}`, member }))
      : [],
  );

/** A call of an interface's method, such as an `Inventory`'s, leads to that method of each object of that type. */
function implementationsOf(method: ts.PropertyAccessExpression): ts.Node[] {
  if (!typedMembers.some(({ name }) => name.endsWith(`.${method.name.text}`))) return [];
  const owner = checker.getSymbolAtLocation(method)?.valueDeclaration?.parent;
  if (!owner || !ts.isInterfaceDeclaration(owner)) return [];
  return typedMembers
    .filter(({ name }) => name === `${owner.name.text}.${method.name.text}`)
    .map(({ member }) => member);
}

function declarationOf(node: ts.Node): ts.Declaration | undefined {
  const symbol = checker.getShorthandAssignmentValueSymbol(node.parent) ?? checker.getSymbolAtLocation(node);
  return (symbol && symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
}

/** The contract names codes without raising them. */
function leadsTo(node: ts.Node): ts.Node[] {
  if (ts.isCallExpression(node) && ts.isPropertyAccessExpression(node.expression))
    return implementationsOf(node.expression);
  if (!ts.isIdentifier(node) || (ts.isPropertyAccessExpression(node.parent) && node.parent.name === node)) return [];
  const declaration = declarationOf(node);
  return declaration && !declaration.getSourceFile().fileName.includes('/contract/') ? [declaration] : [];
}

const contents = new Map<ts.Node, ts.Node[]>();

/** The error codes that a declaration names, and the declarations that it leads to. */
function contentsOf(declaration: ts.Node): ts.Node[] {
  const isCode = (node: ts.Node): boolean => ts.isStringLiteral(node) && Object.hasOwn(ERRORS, node.text);
  const found =
    contents.get(declaration) ?? descendants(declaration).flatMap((node) => (isCode(node) ? node : leadsTo(node)));
  contents.set(declaration, found);
  return found;
}

function codesReachedFrom(start: ts.Node): string[] {
  const reached = new Set([start]);
  for (const node of reached) for (const next of contentsOf(node)) reached.add(next);
  return [...new Set([...reached].filter(ts.isStringLiteral).map(({ text }) => text))].sort();
}

async function nameOfCall(argument: ts.Node): Promise<string> {
  const file = declarationOf(argument)?.getSourceFile().fileName;
  const call = file && ((await import(file)) as Partial<Record<string, Call>>)[argument.getText()];
  if (!call) throw new Error(`${argument.getSourceFile().fileName}: give route() a call by its name in the contract.`);
  return `${call.method} ${call.path}`;
}

const entries: [string, string[]][] = [];
for (const route of everything.filter(ts.isCallExpression)) {
  const [call] = route.arguments;
  if (call && route.expression.getText() === 'route') entries.push([await nameOfCall(call), codesReachedFrom(route)]);
}
const list = Object.fromEntries(entries.sort(([first], [second]) => first.localeCompare(second, 'en')));

if (!process.argv.includes('--check'))
  writeFileSync(LIST, await format(JSON.stringify(list), { ...(await resolveConfig(LIST)), filepath: LIST }));
else if (!isDeepStrictEqual(list, JSON.parse(readFileSync(LIST, 'utf8')))) {
  console.error('The list of each call’s errors is out of date. Run `npm run call-errors`.');
  process.exitCode = 1;
}
