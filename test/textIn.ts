import { screen } from '@testing-library/react-native';

const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

/** All the text in an element, however it is nested. */
export const textIn = (testID: string): string =>
  textOf(screen.getByTestId(testID, { includeHiddenElements: true }));
