import { relative } from 'node:path';
import ts from 'typescript';

/** The Babel plugin turns the inline function arguments of these calls into worklets. */
const WORKLETIZING_CALLS = new Set([
  'scheduleOnUI',
  'useAnimatedProps',
  'useAnimatedReaction',
  'useAnimatedScrollHandler',
  'useAnimatedStyle',
  'useDerivedValue',
  'useFrameCallback',
  'withDecay',
  'withSpring',
  'withTiming',
]);
const GESTURE_HOOK = /^use\w+Gesture$/;

/** Declaration files whose functions exist on the UI thread. */
const UI_THREAD_LIBRARY = /node_modules\/(typescript|react-native-(reanimated|worklets))\//;

type FunctionNode = ts.FunctionDeclaration | ts.FunctionExpression | ts.ArrowFunction | ts.MethodDeclaration;

function isFunctionNode(node: ts.Node): node is FunctionNode {
  return (
    ts.isFunctionDeclaration(node) ||
    ts.isFunctionExpression(node) ||
    ts.isArrowFunction(node) ||
    ts.isMethodDeclaration(node)
  );
}

function findNodes<Match extends ts.Node>(root: ts.Node, isMatch: (node: ts.Node) => node is Match): Match[] {
  const matches: Match[] = [];
  function visitNode(node: ts.Node): void {
    if (isMatch(node)) matches.push(node);
    if (!ts.isTypeNode(node)) ts.forEachChild(node, visitNode);
  }
  visitNode(root);
  return matches;
}

function hasWorkletDirective({ body }: FunctionNode): boolean {
  return body !== undefined && ts.isBlock(body) && /^['"]worklet['"];?$/.test(body.statements[0]?.getText());
}

function isGestureCallback(node: FunctionNode): boolean {
  const config = ts.isPropertyAssignment(node.parent) ? node.parent.parent : node.parent;
  return (
    ts.isObjectLiteralExpression(config) &&
    ts.isCallExpression(config.parent) &&
    GESTURE_HOOK.test(config.parent.expression.getText()) &&
    !config.properties.some((property) => property.getText() === 'runOnJS: true')
  );
}

function isWorklet(node: FunctionNode): boolean {
  const isWorkletizedArgument =
    ts.isCallExpression(node.parent) && WORKLETIZING_CALLS.has(node.parent.expression.getText());
  return hasWorkletDirective(node) || isWorkletizedArgument || isGestureCallback(node);
}

function isInside(node: ts.Node, ancestor: ts.Node): boolean {
  return ts.findAncestor(node, (candidate) => candidate === ancestor) !== undefined;
}

/** `scheduleOnRN` is how a worklet legitimately refers to a function of the JavaScript thread. */
function isScheduledOnJsThread({ parent }: ts.Node): boolean {
  return ts.isCallExpression(parent) && parent.expression.getText() === 'scheduleOnRN';
}

function findDeclaration(checker: ts.TypeChecker, identifier: ts.Identifier): ts.Declaration | undefined {
  const symbol = ts.isShorthandPropertyAssignment(identifier.parent)
    ? checker.getShorthandAssignmentValueSymbol(identifier.parent)
    : checker.getSymbolAtLocation(identifier);
  const isAlias = symbol !== undefined && (symbol.flags & ts.SymbolFlags.Alias) !== 0;
  return (isAlias ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
}

function isCallableOnUiThread(checker: ts.TypeChecker, identifier: ts.Identifier): boolean {
  return checker
    .getTypeAtLocation(identifier)
    .getCallSignatures()
    .every(({ declaration }) => {
      if (!declaration) return true;
      const isOwnWorklet = isFunctionNode(declaration) && isWorklet(declaration);
      return isOwnWorklet || UI_THREAD_LIBRARY.test(declaration.getSourceFile().fileName);
    });
}

/** A worklet copies its closure when it is defined, and a worklet declaration is not hoisted. */
function isCapturedBeforeDefinition(worklet: FunctionNode, declaration: ts.Declaration): boolean {
  return (
    declaration.getSourceFile() === worklet.getSourceFile() &&
    declaration.pos > worklet.pos &&
    ts.findAncestor(declaration.parent, isFunctionNode) === ts.findAncestor(worklet.parent, isFunctionNode)
  );
}

function describeProblem(checker: ts.TypeChecker, worklet: FunctionNode, identifier: ts.Identifier) {
  const declaration = findDeclaration(checker, identifier);
  if (!declaration || isInside(declaration, worklet)) return null;
  if (!isScheduledOnJsThread(identifier) && !isCallableOnUiThread(checker, identifier)) {
    return 'is not a worklet';
  }
  const isMemberName =
    ts.isPropertyAccessExpression(identifier.parent) && identifier.parent.name === identifier;
  if (isMemberName || UI_THREAD_LIBRARY.test(declaration.getSourceFile().fileName)) return null;
  if (isCapturedBeforeDefinition(worklet, declaration)) return 'is captured before its definition';
  const isDefaultValue = worklet.parameters.some(
    ({ initializer }) => initializer !== undefined && isInside(identifier, initializer),
  );
  return isDefaultValue ? 'is not captured in a default parameter value' : null;
}

/**
 * Lists what would throw on a phone's UI thread and yet works in a browser and in Jest, which have one
 * thread. Each entry is `path:line name problem`.
 */
export function findWorkletProblems(filePaths: string[], options: ts.CompilerOptions): string[] {
  const program = ts.createProgram(filePaths, options);
  const checker = program.getTypeChecker();

  return filePaths.flatMap((filePath) => {
    const sourceFile = program.getSourceFile(filePath);
    if (!sourceFile) throw new Error(`Cannot read filePath ${filePath}`);
    const worklets = findNodes(sourceFile, isFunctionNode).filter(isWorklet);
    return worklets.flatMap((worklet) =>
      findNodes(worklet, ts.isIdentifier).flatMap((identifier) => {
        const problem = describeProblem(checker, worklet, identifier);
        const lineNumber = sourceFile.getLineAndCharacterOfPosition(identifier.getStart()).line + 1;
        return problem ? [`${relative('.', filePath)}:${lineNumber} ${identifier.text} ${problem}`] : [];
      }),
    );
  });
}
