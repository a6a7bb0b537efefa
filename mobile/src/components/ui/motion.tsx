import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, View, type ViewStyle } from 'react-native';
import { create } from 'zustand';

const useMotion = create(() => ({ reduced: false }));
const setReduced = (reduced: boolean) => useMotion.setState({ reduced });
void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

const createTiming = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  });

type MotionProps = { children: ReactNode; style?: ViewStyle };

/** Fades in and translates up by `offsetY` on mount. */
export function Entrance({ children, style, offsetY = 12 }: MotionProps & { offsetY?: number }) {
  const { reduced } = useMotion();
  const [progress] = useState(() => new Animated.Value(reduced ? 1 : 0));
  useEffect(() => createTiming(progress, 1, 200).start(), [progress]);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}

export function Pulse({ children, style }: MotionProps) {
  const { reduced } = useMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence([createTiming(opacity, 0.4, 700), createTiming(opacity, 1, 700)]),
    );
    if (!reduced) pulse.start();
    return () => pulse.stop();
  }, [opacity, reduced]);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}

/** Scales up briefly each time `trigger` changes, as a score does on a goal. */
export function Pop({ children, style, trigger }: MotionProps & { trigger: number | string }) {
  const { reduced } = useMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const previousTrigger = useRef(trigger);
  useEffect(() => {
    if (previousTrigger.current !== trigger && !reduced)
      Animated.sequence([createTiming(scale, 1.3, 120), createTiming(scale, 1, 260)]).start();
    previousTrigger.current = trigger;
  }, [trigger, reduced, scale]);
  return <Animated.View style={[style, { transform: [{ scale }] }]}>{children}</Animated.View>;
}

export function LiveDot() {
  return (
    <Pulse>
      <View className="h-2.5 w-2.5 rounded-full bg-bad" />
    </Pulse>
  );
}
