/** @jest-environment node */
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';

import {
  findCaptures,
  findFiles,
  readTargets,
  readText,
} from './iosProjectReader';

registerDynamicLanguage({swift});

function listNodes(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(listNodes)];
}

function parseNodes(source: string) {
  return listNodes(parse('swift', source).root());
}

/** tree-sitter represents a missing token as a node with no text. */
function findSyntaxErrors(source: string) {
  return parseNodes(source)
    .filter(node => node.kind() === 'ERROR' || node.text() === '')
    .map(node => `line ${node.range().start.line + 1}: ${node.text()}`);
}

function findDeclaredTypes(filePaths: string[]) {
  return filePaths.flatMap(filePath =>
    findCaptures(
      readText(filePath),
      /^(?:final )?(?:class|struct|enum) (\w+)/gm,
    ),
  );
}

describe('Swift syntax', () => {
  it.each(findFiles(/\.swift$/))('%s parses', filePath => {
    expect(findSyntaxErrors(readText(filePath))).toEqual([]);
  });

  it.each([
    'let count = = 1',
    'struct Plan { let count: Int',
    'print(max(1, 2)',
  ])('reports an error in "%s"', source => {
    expect(findSyntaxErrors(source)).not.toEqual([]);
  });
});

it.each(readTargets())(
  '$name compiles every project type that it uses',
  ({sourcePaths}) => {
    const unavailableTypes = findDeclaredTypes(
      findFiles(/\.swift$/).filter(filePath => !sourcePaths.includes(filePath)),
    );
    const identifiers = sourcePaths
      .filter(filePath => filePath.endsWith('.swift'))
      .flatMap(filePath => parseNodes(readText(filePath)))
      .filter(node => node.isLeaf())
      .map(node => node.text());

    expect(unavailableTypes.filter(name => identifiers.includes(name))).toEqual(
      [],
    );
  },
);
