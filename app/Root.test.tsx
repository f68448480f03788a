import { screen } from '@testing-library/react-native';

import * as totals from '@/components/learn/Totals';
import { openRepository } from '@/services/storage';
import { launch, tap } from '@/test/phone';

it.each([
  ['newerVersion', 'This app is too old for your data'],
  ['unreadable', 'Your progress could not be opened'],
])(
  'explains a database that is %s, and can try again',
  async (fault, title) => {
    openRepository.mockResolvedValueOnce({ fault });
    await launch();
    expect(screen.getByText(title)).toBeOnTheScreen();
    await tap('Try again');
    expect(screen.getByText('Level 1 of 35')).toBeOnTheScreen();
  },
);

it('shows a way back from a render error', async () => {
  const quiet = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  const broken = jest.spyOn(totals, 'Totals').mockImplementation(() => {
    throw new Error('cannot draw');
  });
  await launch();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  [broken, quiet].forEach((mock) => mock.mockRestore());
  await tap('Back to Learn');
  expect(screen.getByText('Level 1 of 35')).toBeOnTheScreen();
});
