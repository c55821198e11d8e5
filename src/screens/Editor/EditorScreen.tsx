import React, { useState } from 'react';
import Screen from '@/components/common/Screen';
import { useServices } from '@/context/ServicesContext';
import { createEmptyDraft } from '@/editor/draft/createDraft';
import type { ScreenProps } from '@/navigation/routeParams';
import { getDeviceTimeZone } from '@/utils/searchTimeZones';
import DraftEditor from './components/DraftEditor';
import StoredWorkoutEditor from './components/StoredWorkoutEditor';

const EditorScreen: React.FC<ScreenProps<'Editor'>> = ({ navigation, route: { params } }) => {
  const { getNowMs } = useServices();
  const [emptyDraft] = useState(() => createEmptyDraft(getNowMs(), getDeviceTimeZone()));
  const editorProps = { params, onClose: navigation.goBack };
  return (
    <Screen>
      {params.workoutId === undefined ? (
        <DraftEditor initialDraft={emptyDraft} {...editorProps} />
      ) : (
        <StoredWorkoutEditor key={params.workoutId} workoutId={params.workoutId} {...editorProps} />
      )}
    </Screen>
  );
};

export default EditorScreen;
