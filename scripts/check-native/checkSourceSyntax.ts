import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { findNativeFiles, parseXmlFile, readProjectFile } from './projectFiles';

/** The parser recovers with an `ERROR` node, or by inserting a token of zero width. */
function findSyntaxError(node: SgNode): SgNode | undefined {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return node;
  }
  return node.children().map(findSyntaxError).find(Boolean);
}

export function checkSourceSyntax(): string {
  registerDynamicLanguage({ kotlin, swift });
  const sourcePaths = findNativeFiles(/\.(kt|swift)$/);
  for (const path of sourcePaths) {
    const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
    const errorNode = findSyntaxError(
      parse(language, readProjectFile(path)).root(),
    );
    if (errorNode) {
      assert.fail(
        `${path} line ${errorNode.range().start.line + 1}: syntax error`,
      );
    }
  }
  const xmlPaths = findNativeFiles(
    /\.(entitlements|plist|storyboard|svg|xcprivacy|xml)$/,
  );
  xmlPaths.forEach(parseXmlFile);
  return `${sourcePaths.length} Kotlin and Swift files, ${xmlPaths.length} XML files`;
}
