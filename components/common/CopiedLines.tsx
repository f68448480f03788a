import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, View } from 'react-native';

import type { Line } from '@/core/decoder/reading';
import { blocksOf, runsOf, sameCopy, type Run } from '@/core/reception/copy';
import { colour, space, wash } from '@/theme';

import { Label } from './Label';
import { useCompact } from './useCompact';

/** A phone speaks a text as a whole, and ignores the labels of its parts. */
function spokenOnPhone(
  runs: readonly Run[],
  unknown: string,
): string | undefined {
  if (Platform.OS === 'web') return undefined;
  return runs
    .map(({ kind, text }) => (kind === 'unknown' ? `, ${unknown}, ` : text))
    .join('');
}

const Block = memo(
  function Block({ block }: { readonly block: Line }): ReactElement {
    const unknown = useTranslation('receive').t('unknownPattern');
    const runs = runsOf(block);
    return (
      <Label
        kind={useCompact() ? 'heading' : 'title'}
        selectable
        aria-label={spokenOnPhone(runs, unknown)}
        style={styles.block}
      >
        {runs.map(({ kind, text }, index) =>
          kind === 'sure' ? (
            text
          ) : (
            <Text
              key={index}
              style={styles[kind]}
              {...(kind === 'unknown' && {
                role: 'img',
                'aria-label': unknown,
              })}
            >
              {text}
            </Text>
          ),
        )}
      </Label>
    );
  },
  (before, after) => sameCopy(before.block, after.block),
);

interface ParagraphProps {
  readonly line: Line;
  /** Then it ends in a space, so that its last word is never joined to the next. */
  readonly followed: boolean;
}

const Paragraph = memo(function Paragraph({
  line,
  followed,
}: ParagraphProps): ReactElement {
  const spaced: Line =
    followed && line.at(-1)?.sign !== ' '
      ? [...line, { sign: ' ', unsure: false }]
      : line;
  return (
    <View>
      {blocksOf(spaced).map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
});

interface Props {
  readonly lines: readonly Line[];
  readonly testID: string;
}

/** Decoded text: unsure letters dimmer, and an unknown pattern unlike a question mark. */
export function CopiedLines({ lines, testID }: Props): ReactElement {
  return (
    <View testID={testID} style={styles.lines}>
      {lines.map((line, index) => (
        <Paragraph
          key={index}
          line={line}
          followed={index < lines.length - 1}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  block: { letterSpacing: 1.5 },
  // The weight and the underline tell them apart without colour.
  unsure: { color: colour.quiet, fontWeight: '400' },
  unknown: {
    color: colour.wrong,
    backgroundColor: wash(colour.wrong, 0.16),
    textDecorationLine: 'underline',
  },
});
