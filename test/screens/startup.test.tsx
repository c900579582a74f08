import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/screens/renderApp';

const mockEvaluatedPackages = [];

function mockEvaluatePackage(name) {
  mockEvaluatedPackages.push(name);
  return jest.requireActual(name);
}

jest.mock('vexflow/bravura', () => mockEvaluatePackage('vexflow/bravura'));
jest.mock('jszip', () => mockEvaluatePackage('jszip'));
jest.mock('fast-xml-parser', () => mockEvaluatePackage('fast-xml-parser'));

test('launching to Home evaluates neither the engraver nor the file parsers', async () => {
  await renderApp('/');

  expect(screen.getByRole('button', { name: 'Start lesson' })).toBeOnTheScreen();
  expect(mockEvaluatedPackages).toEqual([]);
});
