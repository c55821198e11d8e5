import React, { useState } from 'react';
import Screen from '@/components/common/Screen';
import Deferred from '@/components/Deferred';
import { useServices } from '@/context/ServicesContext';
import { createEmptyDraft } from '@/editor/draft/createDraft';
import type { ScreenProps } from '@/navigation/routeParams';
import { getDeviceTimeZone } from '@/utils/timeZone';
import DraftEditor from './components/DraftEditor';
import LoadingHeader from './components/LoadingHeader';
import StoredWorkoutEditor from './components/StoredWorkoutEditor';

const EditorScreen: React.FC<ScreenProps<'Editor'>> = ({ navigation, route: { params } }) => {
  const { getNowMs } = useServices();
  const [emptyDraft] = useState(() => createEmptyDraft(getNowMs(), getDeviceTimeZone()));
  const editorProps = { params, onClose: navigation.goBack };
  return (
    <Screen>
      {params.workoutId === undefined ? (
        <Deferred fallback={<LoadingHeader verb="New" onClose={navigation.goBack} />}>
          <DraftEditor initialDraft={emptyDraft} {...editorProps} />
        </Deferred>
      ) : (
        <StoredWorkoutEditor key={params.workoutId} workoutId={params.workoutId} {...editorProps} />
      )}
    </Screen>
  );
};

export default EditorScreen;
