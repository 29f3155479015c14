import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View, type LayoutChangeEvent } from 'react-native';

import { GRID, sheetOf } from '@/src/features/reading/domain';
import { usePalette } from '@/src/infrastructure/theme/theme';

export const TYPEWRITER_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** How wide a character of a typewriter face is, in font sizes. */
const ADVANCE = 0.6;

type Size = { width: number; height: number };

type Props = {
  text: string;
  /** Fills the box's width from the top, in place of fitting the whole sheet into it. */
  cropped: boolean;
  onSize?: (size: Size) => void;
};

/** Text laid into its box as an image of a page would be, so that a place on it can be highlighted. */
export function TextSheetView({ text, cropped, onSize }: Props): ReactElement {
  const { card, text: color } = usePalette();
  const sheet = useMemo(() => sheetOf(text), [text]);
  const [box, setBox] = useState<Size>({ width: 0, height: 0 });
  const [width, height] = [sheet.width * GRID.cellWidth, sheet.height * GRID.cellHeight];

  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    setBox(nativeEvent.layout);
    onSize?.({ width, height });
  }

  const scale = Math.min(box.width / width, cropped ? Infinity : box.height / height);
  const [cellWidth, lineHeight] = [GRID.cellWidth * scale, GRID.cellHeight * scale];
  const paper = { width: width * scale, height: cropped ? box.height : height * scale };
  const rowCount = scale > 0 ? Math.round(paper.height / lineHeight) - GRID.marginRows : 0;
  const type = { color, lineHeight, fontSize: cellWidth / ADVANCE, left: GRID.marginColumns * cellWidth };

  return (
    <View onLayout={onLayout} style={styles.box}>
      <View aria-hidden style={[styles.paper, paper, { backgroundColor: card }]}>
        {sheet.rows.slice(0, Math.max(0, rowCount)).map((row, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.row, type, { top: (index + GRID.marginRows) * lineHeight }]}
          >
            {row.text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  paper: { overflow: 'hidden' },
  // Wider than the paper, so that a row never wraps.
  row: { position: 'absolute', width: '125%', fontFamily: TYPEWRITER_FONT },
});
