import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentSizeContext, type ContentSize } from '../hooks/useContentSize';
import { createThemedStyles } from '../theme/createThemedStyles';

const MIN_TABLET_SIDE = 600;

/** On a tablet, caps the content at an aspect ratio of 2:1 and centers it between colored bars. */
export function TabletFrame({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const [layoutSize, setLayoutSize] = useState<ContentSize | null>(null);
  const { width, height } = layoutSize ?? windowSize;
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const contentWidth = isTablet
    ? Math.min(width, height / 2)
    : width - 2 * Math.max(left, right);
  return (
    <View
      testID="tablet-frame"
      onLayout={event => setLayoutSize(event.nativeEvent.layout)}
      style={[styles.frame, isTablet && styles.sideBars]}
    >
      <View
        testID="app-content"
        style={[styles.content, { width: contentWidth }]}
      >
        <ContentSizeContext value={{ width: contentWidth, height }}>
          {children}
        </ContentSizeContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  sideBars: { backgroundColor: colors.sideBar },
  content: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
