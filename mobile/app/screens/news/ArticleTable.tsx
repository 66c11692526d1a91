// A table scrolls sideways, with each column as wide as its text needs.
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { Copy } from '@components/Copy';
import { themed } from '@styles/theme';
import { space } from '@styles/tokens';

export const TABLE_FONT_SIZE = 15;
/** Generous for bold digits and capitals. */
const CHARACTER_WIDTH = 0.66 * TABLE_FONT_SIZE;
/** Longer text wraps. */
const MAX_COLUMN_CHARACTERS = 24;

interface PartProps {
  node: ASTNode;
  children: ReactNode;
}

const ColumnLengths = createContext<number[]>([]);

const textOf = ({ children, content }: ASTNode): string =>
  children.length ? children.map(textOf).join('') : content;

export function ArticleTable({ node, children }: PartProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [room, setRoom] = useState(Infinity);
  const [width, setWidth] = useState(0);
  const lengths: number[] = [];
  for (const row of node.children.flatMap((section) => section.children)) {
    row.children.forEach((cell, column) => {
      lengths[column] = Math.max(lengths[column] ?? 0, textOf(cell).length + 1);
    });
  }
  return (
    <>
      <ScrollView
        horizontal
        persistentScrollbar
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
        onContentSizeChange={(content) => setWidth(content)}
        tabIndex={0}
        testID='table'
        style={styles.frame}
        contentContainerStyle={styles.grows}
      >
        <View role='table' style={styles.grows}>
          <ColumnLengths value={lengths}>{children}</ColumnLengths>
        </View>
      </ScrollView>
      {width > room && (
        <Copy kind='meta' ink='hint'>
          {t('news.wideTable')}
        </Copy>
      )}
    </>
  );
}

export function ArticleRow({ node, children }: PartProps): ReactElement {
  const styles = useStyles();
  const isHeader = node.children[0]?.type === 'th';
  return (
    <View
      role='row'
      style={[styles.row, isHeader ? styles.header : styles.ruled]}
    >
      {children}
    </View>
  );
}

export function ArticleCell({ node, children }: PartProps): ReactElement {
  const length = useContext(ColumnLengths)[node.index] ?? 0;
  const width =
    Math.min(length, MAX_COLUMN_CHARACTERS) *
      CHARACTER_WIDTH *
      useWindowDimensions().fontScale +
    2 * space.sm;
  return (
    <View
      role={node.type === 'th' ? 'columnheader' : 'cell'}
      style={[useStyles().cell, { width }]}
    >
      {children}
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: {
    marginVertical: space.sm,
    borderWidth: 1,
    borderColor: palette.rule,
  },
  grows: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  header: { backgroundColor: palette.tints.neutral },
  ruled: { borderTopWidth: 1, borderColor: palette.rule },
  cell: { flexGrow: 1, padding: space.sm },
}));
