import '@/i18n';

import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { colour } from '@/theme';

import { CopiedLines } from './CopiedLines';
import { DecodedText } from './DecodedText';

const parts = (hex) =>
  hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [r, g, b] = rgb.map((part) =>
    part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** WCAG's ratio for a text on a card, through any wash of its own. */
function contrastOf(element) {
  const { color, backgroundColor = colour.card } = StyleSheet.flatten(
    element.props.style,
  );
  const wash = parts(backgroundColor);
  const ground = parts(colour.card).map(
    (part, at) => part + (wash[3] ?? 1) * (wash[at] - part),
  );
  return (luminance(parts(color)) + 0.05) / (luminance(ground) + 0.05);
}

it('draws an unsure letter dimmer, and still readable', () => {
  const line = [
    { sign: 'O', unsure: false },
    { sign: 'K', unsure: true },
  ];
  render(<CopiedLines testID="text" lines={[line]} />);
  const unsure = contrastOf(screen.getByText('K'));
  expect(unsure).toBeGreaterThanOrEqual(4.5);
  expect(unsure).toBeLessThan(contrastOf(screen.getByText('OK')) / 2);
});

it('draws and speaks an unknown pattern unlike a question mark', () => {
  render(
    <DecodedText testID="text" placeholder="" signs={['A', '?', null, 'B']} />,
  );
  const marked = screen.getByText('?');
  expect(marked).toHaveStyle({ textDecorationLine: 'underline' });
  expect(contrastOf(marked)).toBeGreaterThanOrEqual(4.5);
  expect(screen.getByText('A??B')).toHaveAccessibleName(
    'A?, unknown pattern, B',
  );
});
