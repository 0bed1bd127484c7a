import type { ReactNode } from 'react';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 3;
/** Left to iOS's swipe back. */
const EDGE_POINTS = 24;

interface ZoomablePictureProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its space. A pinch or a double tap zooms, and a drag pans. */
export function ZoomablePicture({ uri, label, onError }: ZoomablePictureProps): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const { width, height } = frame;
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
  });
  const drag = Gesture.Pan().hitSlop({ left: -EDGE_POINTS }).onChange(({ changeX, changeY }) => {
    x.set(keepInFrame(x.get() + changeX, width, zoom.get()));
    y.set(keepInFrame(y.get() + changeY, height, zoom.get()));
  });
  const doubleTap = Gesture.Tap().numberOfTaps(2).onEnd((tap) => {
    const next = zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM;
    zoom.set(withTiming(next));
    x.set(withTiming((width / 2 - tap.x) * (next - 1)));
    y.set(withTiming((height / 2 - tap.y) * (next - 1)));
  });

  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: keepInFrame(x.get(), width, zoom.get()) },
      { translateY: keepInFrame(y.get(), height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        className="flex-1 overflow-hidden bg-well"
      >
        <Animated.View style={[{ flex: 1 }, placement]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            onError={onError}
            style={{ flex: 1 }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Limits a shift so that the picture's edge never comes inside the frame. */
function keepInFrame(shift: number, frameLength: number, zoom: number): number {
  'worklet';
  const slack = frameLength * (zoom - 1) / 2;
  return clamp(shift, -slack, slack);
}
