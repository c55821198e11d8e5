import Undo2 from 'lucide-react-native/icons/undo-2';
import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import IconButton from '@/components/common/IconButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { RouteMapProps } from '@/types/routeMap';
import type { DrawingControls } from './useDrawing';

const WINDOW_HEIGHT_RATIO = 0.33;
const MAP_PADDING = { top: 28, right: 28, bottom: 36, left: 28 };
/** Keeps the route clear of the buttons at both sides. */
const DRAWING_PADDING = { ...MAP_PADDING, right: 68, left: 68 };

interface RedrawMapProps extends RouteMapProps {
  drawing?: DrawingControls;
  /** A button in the top corner, which Undo takes while drawing. */
  children?: React.ReactNode;
}

/** The map of a tool that changes the route. It is taller than a `ToolMap`, to be drawn on. */
const RedrawMap: React.FC<RedrawMapProps> = ({ children, ...mapProps }) => {
  const { RouteMap } = useServices();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const { drawing } = mapProps;
  return (
    <View style={styles.frame}>
      <RouteMap
        {...mapProps}
        hasScaleBar
        isInteractive={drawing !== undefined}
        padding={drawing ? DRAWING_PADDING : MAP_PADDING}
        style={{ height }}
      />
      <View style={styles.corner}>
        {drawing ? (
          <IconButton
            icon={Undo2}
            label="Undo drawing"
            variant="outlined"
            isDisabled={!drawing.previous}
            onPress={drawing.onUndo}
          />
        ) : (
          children
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { marginHorizontal: -SPACE_SCALE.lg, marginTop: -SPACE_SCALE.md },
  corner: { position: 'absolute', top: SPACE_SCALE.md, right: SPACE_SCALE.lg },
});

export default RedrawMap;
