import { readFile } from 'node:fs/promises';
import {
  findNodeAtLocation,
  getNodeValue,
  parseTree,
  printParseErrorCode,
  type JSONPath,
  type Node,
  type ParseError,
} from 'jsonc-parser';
import * as v from 'valibot';
import { OperatorError } from '../OperatorError';

/** Returns the offset of the node at `path`, or of its nearest existing ancestor. */
function findOffset(root: Node, path: JSONPath): number {
  return (
    findNodeAtLocation(root, path)?.offset ??
    findOffset(root, path.slice(0, -1))
  );
}

function describeIssue(issue: v.BaseIssue<unknown>): string {
  const key = v.getDotPath(issue) ?? 'root';
  if (issue.expected === 'never') {
    return `${key} is not a known key`;
  }
  return issue.input === undefined
    ? `${key} is required`
    : `${key}: ${issue.message}`;
}

/** Accepts comments and trailing commas. An error names the file, line and cause. */
export async function readJsonFile<Schema extends v.GenericSchema>(
  filePath: string,
  schema: Schema,
): Promise<v.InferOutput<Schema>> {
  const bytes = await readFile(filePath).catch((error: Error) => {
    throw new OperatorError(`${filePath}: ${error.message}`);
  });
  const text = new TextDecoder().decode(bytes);
  const formatLocation = (offset: number) =>
    `${filePath} line ${text.slice(0, offset).split('\n').length}`;

  const syntaxErrors: ParseError[] = [];
  const root = parseTree(text, syntaxErrors, { allowTrailingComma: true });
  if (!root || syntaxErrors.length > 0) {
    const [{ offset, error }] = syntaxErrors;
    throw new OperatorError(
      `${formatLocation(offset)}: invalid JSON (${printParseErrorCode(error)})`,
    );
  }
  const result = v.safeParse(schema, getNodeValue(root));
  if (result.success) {
    return result.output;
  }
  const messages = result.issues.map(issue => {
    const path = (issue.path ?? []).map(({ key }) => key) as JSONPath;
    return `${formatLocation(findOffset(root, path))}: ${describeIssue(issue)}`;
  });
  throw new OperatorError(messages.join('\n'));
}
