import { ownImageId } from '@agenda/contract/articles';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { usePhoto } from '@app/hooks/usePhoto';
import { serverUrl } from '@app/services/device/address';
import { Copy } from '@components/Copy';
import { radius } from '@styles/tokens';

/** An image from anywhere else would tell that site who reads what. */
export function ArticleImage(props: {
  address: string;
  alt: string;
}): ReactElement {
  const uri = usePhoto(ownImageId(props.address, serverUrl()));
  const [aspectRatio, setAspectRatio] = useState(1.5);
  const fit = (width: number, height: number): void =>
    setAspectRatio(width / height);
  return uri ? (
    <Image
      testID='photo'
      alt={props.alt}
      aria-label={props.alt}
      source={{ uri }}
      // The web's event has no size, and Android's getSize takes no data URI.
      onLoad={({ nativeEvent: { source } }) =>
        source ? fit(source.width, source.height) : Image.getSize(uri, fit)
      }
      resizeMode='contain'
      style={[styles.picture, { aspectRatio }]}
    />
  ) : (
    <Copy ink='hint'>{props.alt}</Copy>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', borderRadius: radius.card },
});
