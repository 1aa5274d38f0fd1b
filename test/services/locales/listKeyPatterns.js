import { parseSync, traverse } from '@babel/core';

const PARSE_OPTIONS = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };

/** Lists the strings that `node` can evaluate to, with `*` for each interpolated expression. */
const listPossibleStrings = (node, scope) => {
  const listAll = (nodes) => nodes.flatMap((child) => listPossibleStrings(child, scope));
  switch (node?.type) {
    case 'StringLiteral':
      return [node.value];
    case 'TemplateLiteral':
      return [node.quasis.map((quasi) => quasi.value.cooked).join('*')];
    case 'ConditionalExpression':
      return listAll([node.consequent, node.alternate]);
    case 'ArrayExpression':
      return listAll(node.elements);
    case 'Identifier':
      return listAll([scope.getBinding(node.name)?.path.node.init]);
    default:
      return [];
  }
};

/**
 * Lists the translation keys in `source` as `namespace:key`, where `*` stands for a computed part.
 * These are the arguments of `t()` and `i18n.t()`, and every string that starts with one of
 * `namespaces` and a colon.
 */
export const listKeyPatterns = (source, namespaces) => {
  const [, fileNamespace = 'common'] = source.match(/useTranslation\('(\w+)'\)/) ?? [];
  const hasNamespace = (text) => namespaces.some((namespace) => text.startsWith(`${namespace}:`));
  const keys = [];

  traverse(parseSync(source, PARSE_OPTIONS), {
    CallExpression: ({ node, scope }) => {
      if ((node.callee.property ?? node.callee).name === 't') {
        keys.push(...listPossibleStrings(node.arguments[0], scope));
      }
    },
    StringLiteral: ({ node }) => {
      if (hasNamespace(node.value)) keys.push(node.value);
    },
  });

  return [...new Set(keys.map((key) => (key.includes(':') ? key : `${fileNamespace}:${key}`)))];
};
