import type { CameraHandle, CameraViewProps, MapHandle, MapViewProps } from '@/platform/types';
import { type ComponentType, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** Reports `onReady` when it mounts. Its props are on the host element, for `fireEvent` and assertions. */
export function createTestCameraView(handle: CameraHandle): ComponentType<CameraViewProps> {
  return function TestCameraView({ ref, onReady, ...props }) {
    useImperativeHandle(ref, () => handle);
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    return <View testID="camera-view" {...props} />;
  };
}

/** Renders every marker as a button. `fireEvent(map, 'regionChange', region)` simulates a pan. */
export function createTestMapView(handle: MapHandle): ComponentType<MapViewProps> {
  return function TestMapView({ ref, markers, ...props }) {
    useImperativeHandle(ref, () => handle);
    return (
      <View testID="map-view" {...props}>
        {markers.map(({ key, accessibilityLabel, onPress, content }) => (
          <Pressable key={key} role="button" accessibilityLabel={accessibilityLabel} onPress={onPress}>
            {content}
          </Pressable>
        ))}
      </View>
    );
  };
}
