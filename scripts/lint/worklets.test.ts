import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { findWorkletProblems } from './worklets';

const PROJECT_ROOT = join(__dirname, '../..');
const { config } = ts.readConfigFile(join(PROJECT_ROOT, 'tsconfig.json'), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_ROOT);

const WORKLET_MARKER = /'worklet'|react-native-(reanimated|worklets|gesture-handler)/;
const FIXTURE_PATH = join(PROJECT_ROOT, 'test/fixtures/worklets/faultyWorklets.ts');

// Creating a program is slow, so one serves both tests.
const sourcePaths = fileNames.filter((path) => WORKLET_MARKER.test(readFileSync(path, 'utf8')));
const problems = findWorkletProblems([...sourcePaths, FIXTURE_PATH], options);
const isFixtureProblem = (problem: string) => problem.includes('faultyWorklets.ts');

describe('findWorkletProblems', () => {
  it('finds no problem in src/', () => {
    expect(problems.filter((problem) => !isFixtureProblem(problem))).toEqual([]);
  });

  it('finds each fault of the fixture and nothing else', () => {
    expect(problems.filter(isFixtureProblem).map((problem) => problem.replace(/^\S+ /, ''))).toEqual([
      'addOne is not a worklet',
      'addOne is not a worklet',
      'addDays is not a worklet',
      't is not a worklet',
      'doubleValue is captured before its definition',
      'DEFAULT_SCALE is not captured in a default parameter value',
      'addOne is not a worklet',
      'onChange is not a worklet',
    ]);
  });
});
