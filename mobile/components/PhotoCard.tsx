import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { layout, themed } from '@styles/theme';
import { fixed, radius, SHADOW, space } from '@styles/tokens';

import { Copy } from './Copy';
import { PlenaryMark } from './PlenaryMark';
import { Tag } from './Tag';
import { Touch } from './Touch';

/** A photo under its children, or artwork while there is none. */
export function Picture({
  uri,
  children,
}: {
  uri?: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.picture}>
      {uri ? (
        <Image
          testID='photo'
          alt=''
          aria-hidden
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <LinearGradient
          colors={[fixed.crimsonDark, fixed.wine]}
          style={[StyleSheet.absoluteFill, layout.centred]}
        >
          <PlenaryMark width={220} opacity={0.18} />
        </LinearGradient>
      )}
      {children}
    </View>
  );
}

interface PhotoCardProps {
  uri?: string;
  /** In the top corner. */
  pill: string;
  title: string;
  subtitle: string;
  onPress(): void;
  /** Tags under the photo. */
  children?: ReactNode;
}

export function PhotoCard(props: PhotoCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch onPress={props.onPress} style={styles.card}>
      <Picture uri={props.uri}>
        <View style={styles.pill}>
          <Tag tone='neutral' label={props.pill} />
        </View>
        <LinearGradient
          colors={[fixed.clear, fixed.veil, fixed.shade]}
          locations={[0, 0.35, 1]}
          style={styles.caption}
        >
          <Copy kind='section' ink='white'>
            {props.title}
          </Copy>
          <Copy kind='meta' ink='white'>
            {props.subtitle}
          </Copy>
        </LinearGradient>
      </Picture>
      {props.children ? (
        <View style={styles.tags}>{props.children}</View>
      ) : null}
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: SHADOW,
  },
  picture: {
    minHeight: 180,
    justifyContent: 'space-between',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: fixed.wine,
  },
  pill: { alignItems: 'flex-end', padding: space.sm },
  caption: { padding: space.md, paddingTop: space.xl + space.sm },
  tags: { ...layout.wrap, padding: space.sm },
}));
