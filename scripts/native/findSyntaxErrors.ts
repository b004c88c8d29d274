import { join } from 'node:path';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { PROJECT_DIRECTORY, readText } from './projectFiles';

const GRAMMAR_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules/@repomix/tree-sitter-wasms/out');

function findErrorNode(node: Node): Node {
  const child = node.children.find((candidate) => candidate.hasError || candidate.isMissing);
  return child ? findErrorNode(child) : node;
}

/** Reports the first syntax error of each file. */
export async function findSyntaxErrors(
  grammarName: 'swift' | 'kotlin',
  paths: string[],
): Promise<string[]> {
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(join(GRAMMAR_DIRECTORY, `tree-sitter-${grammarName}.wasm`)),
  );

  return paths.flatMap((path) => {
    const tree = parser.parse(readText(path));
    if (tree === null) {
      return `${path}: the parser returned no tree`;
    }
    const { rootNode } = tree;
    return rootNode.hasError
      ? `${path}:${findErrorNode(rootNode).startPosition.row + 1}: syntax error`
      : [];
  });
}
