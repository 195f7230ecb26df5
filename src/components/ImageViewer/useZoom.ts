import { useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  NO_SIZE,
  panned,
  WHOLE,
  zoomed,
  type Frame,
  type Point,
  type Pose,
} from './zoom';

const DOUBLE_TAP_SCALE = 3;
const GLIDE = { duration: 180 };

export interface Zoom {
  /** As the last gesture or step left it. */
  scale: number;
  frame: SharedValue<Frame>;
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  step(by: -1 | 1): void;
  reset(): void;
}

/** Pinch, pan and double tap, all on the UI thread. */
export function useZoom(): Zoom {
  const [scale, setScale] = useState(1);
  const pose = useSharedValue<Pose>(WHOLE);
  const glides = useSharedValue(false);
  const frame = useSharedValue<Frame>({ stage: NO_SIZE, picture: NO_SIZE });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const to = (value: number): number =>
      glides.get() ? withTiming(value, GLIDE) : value;
    return {
      transform: [
        { translateX: to(pose.get().x) },
        { translateY: to(pose.get().y) },
        { scale: to(pose.get().scale) },
      ],
    };
  });

  const controls = useMemo(() => {
    const fromCentre = (x: number, y: number): Point => {
      'worklet';
      const { stage } = frame.get();
      return { x: x - stage.width / 2, y: y - stage.height / 2 };
    };
    const follow = (next: Pose): void => {
      'worklet';
      glides.set(false);
      pose.set(next);
    };
    const glideTo = (wanted: number, focus: Point): void => {
      'worklet';
      const next = zoomed(pose.get(), wanted, focus, frame.get());
      glides.set(true);
      pose.set(next);
      scheduleOnRN(setScale, next.scale);
    };

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        const now = pose.get();
        follow(
          zoomed(
            now,
            now.scale * scaleChange,
            fromCentre(focalX, focalY),
            frame.get(),
          ),
        );
      })
      .onEnd(() => scheduleOnRN(setScale, pose.get().scale));
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        follow(panned(pose.get(), { x: changeX, y: changeY }, frame.get())),
      );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) =>
        glideTo(pose.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, fromCentre(x, y)),
      );

    return {
      gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
      step: (by: number): void =>
        glideTo(Math.round(pose.get().scale) + by, { x: 0, y: 0 }),
      reset(): void {
        follow(WHOLE);
        setScale(1);
      },
    };
  }, [frame, glides, pose]);

  return { scale, frame, style, ...controls };
}
