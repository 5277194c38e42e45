import path from 'node:path';
import ts from 'typescript';
import {createI18n} from './createI18n';
import english from './en.json';
import spanish from './es.json';

function flatten(words: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

/** Asks the compiler, which also knows every key that a template such as `turns.states.${state}` can make. */
function keysInSource() {
  const root = path.join(__dirname, '../..');
  const {config} = ts.readConfigFile(
    path.join(root, 'tsconfig.json'),
    ts.sys.readFile,
  );
  const {fileNames, options} = ts.parseJsonConfigFileContent(
    config,
    ts.sys,
    root,
  );
  const program = ts.createProgram(fileNames, options);
  const keys = new Set<string>();

  function visit(node: ts.Node) {
    if (
      ts.isCallExpression(node) &&
      ts.isIdentifier(node.expression) &&
      node.expression.text === 't'
    ) {
      const type = program
        .getTypeChecker()
        .getTypeAtLocation(node.arguments[0]);
      (type.isUnion() ? type.types : [type]).forEach(literal =>
        keys.add(literal.value),
      );
    }
    ts.forEachChild(node, visit);
  }

  fileNames.forEach(name => visit(program.getSourceFile(name)));
  return [...keys].sort();
}

it('has no missing and no unused key', () => {
  const keys = flatten(english).map(([key]) =>
    key.replace(/_(one|other)$/, ''),
  );

  expect([...new Set(keys)].sort()).toEqual(keysInSource());
});

it('has the same keys, with the same blanks to fill, in both languages', () => {
  const blanksByKey = (words: object) =>
    flatten(words).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]);

  expect(blanksByKey(spanish)).toEqual(blanksByKey(english));
});

it.each([
  ['en', 'No debt'],
  ['es', 'Sin adeudo'],
  ['fr', 'Sin adeudo'],
])('speaks to a phone set to %s with "%s"', (language, words) => {
  expect(createI18n(language).t('debt.none.title')).toBe(words);
});
