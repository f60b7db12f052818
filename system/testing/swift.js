import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

/** tree-sitter marks a fault with an ERROR node, or with a missing token of no width. */
const faultsIn = (node) =>
  node.kind() === 'ERROR' || (node.text() === '' && !node.isNamed())
    ? [`line ${node.range().start.line + 1}: ${node.kind()}`]
    : node.children().flatMap(faultsIn);

export const syntaxFaults = (source) => faultsIn(parse('swift', source).root());
