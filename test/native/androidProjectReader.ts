import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MAIN_DIRECTORY = path.join(ROOT_DIRECTORY, 'android/app/src/main');

export interface XmlElement {
  tag: string;
  /** Keyed by qualified name, such as `android:name`. */
  attributes: Record<string, string>;
  descendants: XmlElement[];
}

/** A `preserveOrder` node: children under the tag name, attributes under `:@`. */
type ParsedNode = Record<string, ParsedNode[]> & {
  ':@'?: Record<string, string>;
};

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  ignoreDeclaration: true,
  preserveOrder: true,
});

function flattenNodes(nodes: ParsedNode[]): XmlElement[] {
  return nodes.flatMap(node =>
    Object.entries<ParsedNode[]>(node)
      .filter(([, children]) => Array.isArray(children))
      .flatMap(([tag, children]) => {
        const descendants = flattenNodes(children);
        return [
          {tag, attributes: node[':@'] ?? {}, descendants},
          ...descendants,
        ];
      }),
  );
}

/** `filePath` is absolute, or relative to the main source set. */
export function readSource(filePath: string): string {
  return readFileSync(path.resolve(MAIN_DIRECTORY, filePath), 'utf8');
}

/** Returns every element in document order. Throws when the file is not well-formed. */
export function readXmlElements(filePath: string): XmlElement[] {
  return flattenNodes(parser.parse(readSource(filePath), true));
}

export function listSourceFiles(pattern: RegExp): string[] {
  return readdirSync(MAIN_DIRECTORY, {recursive: true, encoding: 'utf8'})
    .map(filePath => filePath.split(path.sep).join('/'))
    .filter(filePath => pattern.test(filePath));
}
