import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  /** Zero before the first layout. */
  width: number;
  height: number;
  onLayout(event: LayoutChangeEvent): void;
}

/** The size of the view that is given `onLayout`. */
export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    setWidth(nativeEvent.layout.width);
    setHeight(nativeEvent.layout.height);
  }, []);
  return { width, height, onLayout };
}
