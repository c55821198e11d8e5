import X from 'lucide-react-native/icons/x';
import React, { useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII, DOUBLE_TAP_INTERVAL_MS, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';
import { useDoubleTapGuard } from './DoubleTapGuard';
import FooterBar from './FooterBar';
import IconButton from './IconButton';
import SheetBody from './SheetBody';

const MAX_HEIGHT_RATIO = 0.86;

interface SheetProps {
  title: string;
  /** Called after the athlete has dismissed the sheet. */
  onClose: () => void;
  /** A search field above `children`, which are its results. It fixes the sheet at its full height. */
  header?: React.ReactNode;
  footer?: React.ReactNode;
  /** False when the content has a vertical gesture of its own, such as a picker wheel. */
  isDraggable?: boolean;
  children: React.ReactNode;
}

/** Renders `children` and each change of them in short slices, after the sheet and a keystroke. */
const SearchResults: React.FC<React.PropsWithChildren> = ({ children }) =>
  useDeferredValue(children, null);

/**
 * A bottom sheet that is open while it is mounted. It is a native modal, and iOS presents only one
 * modal from each parent, so a second sheet must be rendered among the first one's `children`.
 */
const Sheet: React.FC<SheetProps> = ({
  title,
  onClose,
  header,
  footer,
  isDraggable = true,
  children,
}) => {
  const { colors } = useTheme();
  const sheetRef = useRef<ActionSheetRef>(null);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const [isDismissed, setIsDismissed] = useState(false);
  const handleClose = (): void => sheetRef.current?.hide();

  useDoubleTapGuard();
  const [openedAtMs] = useState(Date.now);
  // The second tap of a double tap on the button that opens a sheet lands on the scrim.
  const handleScrimPress = (): void => {
    if (Date.now() - openedAtMs > DOUBLE_TAP_INTERVAL_MS) handleClose();
  };

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.show();
  }, []);

  // After a swipe, ActionSheet calls the `onClose` of its first render, whose values are stale.
  const reportDismissal = useEffectEvent(onClose);
  useEffect(() => {
    if (isDismissed) reportDismissal();
  }, [isDismissed]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled={isDraggable}
      disableElevation
      closeOnTouchBackdrop={false}
      onTouchBackdrop={handleScrimPress}
      drawUnderStatusBar={false}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ accessible: false }}
      containerStyle={{ ...styles.container, backgroundColor: colors.surface }}
      indicatorStyle={{ ...styles.handle, backgroundColor: colors.muted }}
      onClose={() => setIsDismissed(true)}
    >
      <View
        onAccessibilityEscape={handleClose}
        style={[styles.frame, header ? { height: maxHeight } : { maxHeight }]}
      >
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="section"
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={handleClose} />
        </View>
        {header && <View style={styles.header}>{header}</View>}
        {/* A new title means new content, which starts scrolled to its top. */}
        <SheetBody key={title}>
          {header ? <SearchResults>{children}</SearchResults> : children}
        </SheetBody>
        {footer && <FooterBar hasSafeAreaPadding={false}>{footer}</FooterBar>}
      </View>
    </ActionSheet>
  );
};

const styles = StyleSheet.create({
  container: { borderTopLeftRadius: CORNER_RADII.sheet, borderTopRightRadius: CORNER_RADII.sheet },
  handle: { width: 40, height: 4, marginTop: SPACE_SCALE.sm, marginBottom: 0 },
  frame: { flexShrink: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE_SCALE.lg,
    paddingRight: SPACE_SCALE.xs,
    paddingVertical: SPACE_SCALE.xs,
  },
  title: { flex: 1, fontSize: 18 },
  header: { paddingHorizontal: SPACE_SCALE.lg, paddingBottom: SPACE_SCALE.sm },
});

export default Sheet;
