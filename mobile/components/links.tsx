import { openBrowserAsync } from 'expo-web-browser';
import LinkFinder from 'linkify-it';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Linking, Text } from 'react-native';

import { themed } from '@styles/theme';

import { Copy } from './Copy';

const finder = new LinkFinder();

/** Undefined for an address of a kind that is not opened. */
export function openerOf(written: string): (() => void) | undefined {
  // People leave the scheme out, as in www.example.org.
  const found = finder.match(written)?.[0];
  const address = found?.raw === written ? found.url : written;
  const open = /^https?:\/\//i.test(address)
    ? openBrowserAsync
    : /^(mailto|tel):/i.test(address) &&
      ((url: string) => Linking.openURL(url));
  return open ? () => void open(address).catch(() => undefined) : undefined;
}

/** Plain text, if the address is of a kind that is not opened. */
export function TextLink(props: {
  address: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const open = openerOf(props.address);
  return open ? (
    <Text role='link' style={styles.link} onPress={open}>
      {props.children}
    </Text>
  ) : (
    <Text>{props.children}</Text>
  );
}

/** Text whose addresses can be tapped. */
export function LinkedCopy({
  text,
  ...copy
}: ComponentProps<typeof Copy> & { text: string }): ReactElement {
  const links = finder.match(text) ?? [];
  return (
    <Copy {...copy}>
      {links.flatMap(({ index, url, raw }, at) => [
        text.slice(links[at - 1]?.lastIndex, index),
        <TextLink key={index} address={url}>
          {raw}
        </TextLink>,
      ])}
      {text.slice(links.at(-1)?.lastIndex)}
    </Copy>
  );
}

const useStyles = themed((palette) => ({
  link: { color: palette.info, textDecorationLine: 'underline' },
}));
