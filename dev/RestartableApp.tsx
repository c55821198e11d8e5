import React, { useEffect, useState } from 'react';
import type { DeviceServices } from '@/context/appServices';
import App from '../App';
import { launchProcess } from './appProcess';
import { subscribeToRestarts } from './restartRequests';

interface RestartableAppProps {
  device: DeviceServices;
}

/** Kills and launches the app on each restart request. */
const RestartableApp: React.FC<RestartableAppProps> = ({ device }) => {
  const [launch, setLaunch] = useState(() => ({ index: 0, ...launchProcess(device) }));

  useEffect(
    () =>
      subscribeToRestarts(() => {
        launch.kill();
        // A file that another app opened belongs to the first launch.
        const trackFiles = { ...device.trackFiles, subscribeToOpenedFiles: () => () => undefined };
        setLaunch({ index: launch.index + 1, ...launchProcess({ ...device, trackFiles }, launch) });
      }),
    [device, launch],
  );

  return <App key={launch.index} services={launch.services} />;
};

export default RestartableApp;
