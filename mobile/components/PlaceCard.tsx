import type { Coordinates } from '@agenda/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Copy } from './Copy';
import { Panel } from './Panel';
import { PinMap } from './PinMap';

export function PlaceCard(
  props: Coordinates & { address: string; city: string }
): ReactElement {
  const { latitude, longitude } = props;
  return (
    <Panel>
      <View>
        <Copy kind='strong' selectable>
          {props.address}
        </Copy>
        <Copy ink='secondary' selectable>
          {props.city}
        </Copy>
      </View>
      {latitude !== null && longitude !== null && (
        <PinMap latitude={latitude} longitude={longitude} />
      )}
    </Panel>
  );
}
