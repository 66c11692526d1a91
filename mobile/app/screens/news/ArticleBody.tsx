import { ownImageId } from '@agenda/contract';
import type { ReactElement } from 'react';
import { Image, Text } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';

import { usePhoto } from '@app/hooks/usePhoto';
import { serverUrl } from '@app/services/device/address';
import { TextLink } from '@components/links';
import { themed } from '@styles/theme';
import { radius, space, typeScale } from '@styles/tokens';

// Raw HTML stays text.
const parser = MarkdownIt({ html: false, linkify: true });

/** An image from anywhere else would tell that site who reads what. */
function OwnImage({
  address,
  alt,
}: {
  address: string;
  alt: string;
}): ReactElement {
  const styles = useStyles();
  const uri = usePhoto(ownImageId(address, serverUrl()));
  return uri ? (
    <Image
      testID='photo'
      alt={alt}
      source={{ uri }}
      resizeMode='contain'
      style={styles.picture}
    />
  ) : (
    <Text style={styles.body}>{alt}</Text>
  );
}

const link: RenderRules['link'] = ({ key, attributes }, children) => (
  <TextLink key={key} address={String(attributes.href)}>
    {children}
  </TextLink>
);

const RULES: RenderRules = {
  link,
  blocklink: link,
  image: ({ key, attributes, content }) => (
    <OwnImage key={key} address={String(attributes.src)} alt={content} />
  ),
};

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={parser} rules={RULES} style={useStyles()}>
      {markdown}
    </Markdown>
  );
}

const useStyles = themed((palette) => {
  const heading = {
    ...typeScale.section,
    marginTop: space.md,
    marginBottom: space.xs,
  };
  const code = { backgroundColor: palette.panel, borderColor: palette.rule };
  return {
    body: {
      ...typeScale.body,
      fontSize: 17,
      lineHeight: 26,
      color: palette.text,
    },
    heading1: { ...heading, ...typeScale.title },
    heading2: { ...heading, fontSize: 20 },
    heading3: heading,
    link: { color: palette.info },
    bullet_list: { marginBottom: space.md },
    ordered_list: { marginBottom: space.md },
    blockquote: {
      backgroundColor: palette.panel,
      borderColor: palette.accent,
      paddingHorizontal: space.md,
    },
    hr: { backgroundColor: palette.rule },
    table: { borderColor: palette.rule },
    tr: { borderColor: palette.rule },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    picture: { width: '100%', aspectRatio: 1.5, borderRadius: radius.card },
  };
});
