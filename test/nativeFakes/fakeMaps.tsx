import React, { useImperativeHandle, useLayoutEffect } from 'react';
import { View } from 'react-native';

type OverlayName = 'Marker' | 'Polyline';

const takeSnapshot = jest.fn().mockResolvedValue('anBlZw==');
const recordOverlayMount = jest.fn<void, [OverlayName]>();

const FakeMapView: React.FC<{ ref: React.Ref<unknown> }> = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({ takeSnapshot }));
  return <View testID="MapView" {...props} />;
};

const FakeOverlay: React.FC<{ name: OverlayName }> = ({ name, ...props }) => {
  useLayoutEffect(() => recordOverlayMount(name), [name]);
  return <View testID={name} {...props} />;
};

/** A fake of `react-native-maps`. Each component keeps its props, and has its name as test id. */
export const FAKE_MAPS = {
  takeSnapshot,
  recordOverlayMount,
  moduleExports: {
    __esModule: true,
    default: FakeMapView,
    Marker: (props: object) => <FakeOverlay name="Marker" {...props} />,
    Polyline: (props: object) => <FakeOverlay name="Polyline" {...props} />,
  },
};
