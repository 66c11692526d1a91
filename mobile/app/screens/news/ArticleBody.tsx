import { articleParser } from '@agenda/contract/articles';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Markdown, {
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { Copy } from '@components/Copy';
import { openerOf, TextLink } from '@components/links';
import { Touch } from '@components/Touch';
import { layout, themed } from '@styles/theme';
import { space, typeScale } from '@styles/tokens';

import { ArticleImage } from './ArticleImage';
import {
  ArticleCell,
  ArticleRow,
  ArticleTable,
  TABLE_FONT_SIZE,
} from './ArticleTable';

const READING = { fontSize: 17, lineHeight: 26 };

const drawnBy = (
  Part: ComponentType<{ node: ASTNode; children: ReactNode }>
): RenderFunction =>
  function draw(node, children) {
    return (
      <Part key={node.key} node={node}>
        {children}
      </Part>
    );
  };

const RULES: RenderRules = {
  link: ({ key, attributes }, children) => (
    <TextLink key={key} address={String(attributes.href)}>
      {children}
    </TextLink>
  ),
  // A link around a picture, which has no size inside a line of text.
  blocklink({ key, attributes }, children) {
    const open = openerOf(String(attributes.href));
    return open ? (
      <Touch key={key} role='link' onPress={open}>
        {children}
      </Touch>
    ) : (
      <View key={key}>{children}</View>
    );
  },
  // With the colour set here, and not on each word, a link's own shows.
  textgroup: ({ key }, children) => <Copy key={key}>{children}</Copy>,
  image: ({ key, attributes }) => (
    <ArticleImage
      key={key}
      address={String(attributes.src)}
      alt={String(attributes.alt)}
    />
  ),
  // The library's gives bullets to any list that is inside a bulleted one.
  list_item: ({ key, index }, children, [list]) => (
    <View key={key} style={layout.rowTop}>
      <Copy style={READING}>
        {list?.type === 'ordered_list'
          ? `${Number(list.attributes.start ?? 1) + index}.`
          : '•'}
      </Copy>
      <View style={layout.fill}>{children}</View>
    </View>
  ),
  table: drawnBy(ArticleTable),
  tr: drawnBy(ArticleRow),
  th: drawnBy(ArticleCell),
  td: drawnBy(ArticleCell),
};

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={articleParser} rules={RULES} style={useStyles()}>
      {markdown}
    </Markdown>
  );
}

const useStyles = themed((palette) => {
  // In a row, a long word would push past the edge instead of breaking.
  const block = {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'stretch',
  } as const;
  const heading = {
    ...typeScale.section,
    ...block,
    marginTop: space.md,
    marginBottom: space.xs,
  };
  const minorHeading = { ...heading, ...READING };
  const code = {
    color: palette.text,
    backgroundColor: palette.panel,
    borderColor: palette.rule,
  };
  return {
    body: READING,
    paragraph: block,
    heading1: { ...heading, ...typeScale.title },
    heading2: { ...heading, fontSize: 21, lineHeight: 27 },
    heading3: { ...heading, fontSize: 19 },
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    bullet_list: { marginBottom: space.sm },
    ordered_list: { marginBottom: space.sm },
    blockquote: {
      backgroundColor: palette.panel,
      borderColor: palette.accent,
      paddingHorizontal: space.md,
    },
    hr: { backgroundColor: palette.rule },
    table: { fontSize: TABLE_FONT_SIZE, lineHeight: 22 },
    th: { fontWeight: '600' },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
  };
});
