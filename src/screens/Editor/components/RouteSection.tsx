import React, { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import type { DraftHistory } from '@/editor/history/draftHistory';
import type { NamedCourse } from '@/editor/routeRepair/course';
import type { TrackSelection } from '@/editor/trackImport/applyTrack';
import { canHaveRoute } from '@/workout/model/routelessActivities';
import { useEditorControls } from '../hooks/useEditorControls';
import { useTrackFile, type ImportedFile } from '../hooks/useTrackFile';
import ImportReviewSheet from '../modals/trackImport/ImportReviewSheet';
import RemoveRouteDialog from '../modals/trackImport/RemoveRouteDialog';
import TrackFileDialog from '../modals/trackImport/TrackFileDialog';
import ImportButton from './ImportButton';
import RoutePreview from './RoutePreview';

interface RouteSectionProps {
  history: DraftHistory;
  /** A file that another app opened. It is imported at once. */
  fileUri?: string;
  onFinishRoute: (course: NamedCourse) => void;
}

/** The route preview with Import GPX and Remove route, or the button that imports one. */
const RouteSection: React.FC<RouteSectionProps> = ({ history, fileUri, onFinishRoute }) => {
  const { content } = history.draft;
  const { controller } = useEditorControls();
  const { status, readFile, resetStatus } = useTrackFile({ leadsToImport: true });
  const [importedFile, setImportedFile] = useState<ImportedFile | null>(null);
  const [isRemoving, setIsRemoving] = useState(false);

  const importOpenedFile = useEffectEvent(
    (uri: string) => void readFile(uri).then(setImportedFile),
  );
  useEffect(() => {
    if (fileUri) importOpenedFile(fileUri);
  }, [fileUri]);

  const commitText = (): Promise<unknown> => {
    Keyboard.dismiss();
    return controller.commitFields();
  };

  const handleImport = async (): Promise<void> => {
    await commitText();
    setImportedFile(await readFile());
  };

  const handleApply = (selection: TrackSelection): void => {
    setImportedFile(null);
    void controller.applyCommand({ type: 'import', ...selection });
  };

  const handleRemove = (): void => {
    setIsRemoving(false);
    void controller.applyCommand({ type: 'removeRoute' });
  };

  return (
    <>
      {content.route.length === 0 ? (
        <ImportButton isRouteExpected={canHaveRoute(content.activityType)} onPress={handleImport} />
      ) : (
        <Card isPadded={false}>
          <RoutePreview content={content} height={132} />
          <View style={styles.actions}>
            <Button label="Import GPX" variant="link" onPress={handleImport} />
            <Button
              label="Remove route"
              variant="destructiveLink"
              onPress={() => commitText().then(() => setIsRemoving(true))}
            />
          </View>
        </Card>
      )}
      <TrackFileDialog status={status} onChooseAnother={handleImport} onDismiss={resetStatus} />
      {importedFile && (
        <ImportReviewSheet
          file={importedFile}
          history={history}
          onApply={handleApply}
          onFinishRoute={onFinishRoute}
          onClose={() => setImportedFile(null)}
        />
      )}
      {isRemoving && (
        <RemoveRouteDialog onConfirm={handleRemove} onDismiss={() => setIsRemoving(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE_SCALE.lg,
    paddingHorizontal: SPACE_SCALE.lg,
  },
});

export default RouteSection;
