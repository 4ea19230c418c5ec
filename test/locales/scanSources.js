// Collects the parts of the app's source code that can refer to a translation key.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'constants',
  'contexts',
  'core',
  'hooks',
  'screens',
  'services',
  'utils',
];
const ERROR_CODE_PROPERTIES = ['code', 'errorCode', 'skipReason'];
// The index of the error code among the arguments. Valibot actions take it as their message.
const ERROR_CODE_INDEXES = new Map([
  ['AppError', 0],
  ['toAppError', 1],
  ['check', 1],
  ['minLength', 1],
  ['maxLength', 1],
]);

function listSourcePaths() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((name) => name.endsWith('.js'))
      .map((name) => path.join(directory, name)),
  );
}

/** Returns the string literals that the expression `node` can evaluate to or list. */
function getLiteralValues(node) {
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(getLiteralValues);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(getLiteralValues);
    case 'ArrayExpression':
      return node.elements.flatMap(getLiteralValues);
    default:
      return [];
  }
}

/**
 * Returns the literal `keys` passed to t(), the literal `errorCodes`, all string literals and
 * property `names`, and for each key-shaped template a pattern that captures its expressions.
 */
export function scanSources() {
  const keys = [];
  const errorCodes = [];
  const names = new Set();
  const keyPatterns = [];

  const visitor = {
    StringLiteral({ node }) {
      names.add(node.value);
    },
    ObjectProperty({ node: { key, value } }) {
      names.add(key.name);
      if (ERROR_CODE_PROPERTIES.includes(key.name)) errorCodes.push(...getLiteralValues(value));
    },
    TemplateLiteral({ node }) {
      const shape = node.quasis.map(({ value }) => value.raw).join('*');
      if (!/^[\w*]+(\.[\w*]+)+$/.test(shape) || !/\w/.test(shape)) return;
      keyPatterns.push(new RegExp(`^${shape.replaceAll('.', '\\.').replaceAll('*', '(.+)')}$`));
    },
    'CallExpression|NewExpression'({ node }) {
      const { name } = node.callee.property ?? node.callee;
      if (name === 't') keys.push(...getLiteralValues(node.arguments[0]));
      if (ERROR_CODE_INDEXES.has(name)) {
        errorCodes.push(...getLiteralValues(node.arguments[ERROR_CODE_INDEXES.get(name)]));
      }
    },
  };

  const options = { configFile: false, parserOpts: { plugins: ['jsx'] } };
  for (const sourcePath of listSourcePaths()) {
    traverse(parseSync(readFileSync(sourcePath, 'utf8'), options), visitor);
  }
  return { keys, errorCodes, names, keyPatterns };
}
