import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { radius } from '@styles/tokens';

const SPAN = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

/** A view-only map. An Android build with no maps key would crash on one. */
export function PinMap(point: {
  latitude: number;
  longitude: number;
}): ReactElement | null {
  if (
    Platform.OS === 'android' &&
    !Constants.expoConfig?.extra?.hasAndroidMapsKey
  ) {
    return null;
  }
  return (
    <View aria-hidden style={styles.frame}>
      <MapView
        liteMode
        toolbarEnabled={false}
        region={{ ...point, ...SPAN }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={point} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 160,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
