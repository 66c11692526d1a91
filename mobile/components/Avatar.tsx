import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { layout, usePalette } from '@styles/theme';

import { Icon } from './Icon';

export function Avatar({
  uri,
  size,
}: {
  uri?: string;
  size: number;
}): ReactElement {
  const backgroundColor = usePalette().tints.brand;
  const round = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[round, layout.centred, { backgroundColor }]}>
      {uri ? (
        <Image testID='photo' source={{ uri }} style={round} />
      ) : (
        <Icon name='person' size={size * 0.55} ink='brand' />
      )}
    </View>
  );
}
