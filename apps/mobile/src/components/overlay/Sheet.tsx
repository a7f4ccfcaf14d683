import BottomSheet, { BottomSheetScrollView, useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/layout';
import { DURATION_MS } from '../../constants/motion';
import { createThemedStyles } from '../../hooks/use-theme';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Turns off dragging the sheet, which would compete with a picker wheel for vertical gestures. */
  hasWheel?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while mounted. Text inputs belong in a `Dialog` or a screen. */
export function Sheet({ title, onClose, footer, hasWheel, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: DURATION_MS.slow });
  const paddingBottom = insets.bottom + SPACING.md;

  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!hasWheel}
        enableOverDrag={false}
        // The library pads the content for over-drag by this factor, which would push the footer off screen.
        overDragResistanceFactor={0}
        onClose={onClose}
        animationConfigs={animationConfigs}
        maxDynamicContentSize={windowHeight - insets.top - SPACING.xl}
        backgroundComponent={null}
        handleComponent={null}
        style={styles.sheet}
      >
        <BottomSheetScrollView stickyHeaderIndices={[0]}>
          <SheetHeader title={title} onClose={onClose} />
          <View style={styles.content}>{children}</View>
          <View style={{ height: footer ? footerHeight + SPACING.md : paddingBottom }} />
        </BottomSheetScrollView>
        {footer && (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom }]}
          >
            {footer}
          </View>
        )}
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
