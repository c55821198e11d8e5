import React, { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { RouteChange } from '@/editor/draft/routeEdit';
import { formatCount } from '@/presentation/format/textFormat';
import type { WorkoutContent } from '@/workout/model/workout';
import { useEditorControls } from '../hooks/useEditorControls';
import { useTrackFile, type ImportedFile } from '../hooks/useTrackFile';
import ImportReviewSheet from '../modals/trackImport/ImportReviewSheet';
import RemoveRouteDialog from '../modals/trackImport/RemoveRouteDialog';
import TrackFileDialog from '../modals/trackImport/TrackFileDialog';
import ImportButton from './ImportButton';
import RoutePreview from './RoutePreview';

interface RouteSectionProps {
  content: WorkoutContent;
  isPatch: boolean;
  /** A file that another app opened. It is imported at once. */
  fileUri?: string;
}

/** The route preview with Import GPX and Remove route, or the invitation to import one. */
const RouteSection: React.FC<RouteSectionProps> = ({ content, isPatch, fileUri }) => {
  const { controller } = useEditorControls();
  const format = useDisplayFormat();
  const { status, readFile, resetStatus } = useTrackFile();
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

  const handleApply = (change: RouteChange): void => {
    setImportedFile(null);
    void controller.applyRouteChange(change);
  };

  const handleRemove = (): void => {
    setIsRemoving(false);
    void controller.applyRouteChange({ content: { ...content, route: [] }, routeOrigin: 'none' });
  };

  return (
    <>
      {content.route.length === 0 ? (
        <ImportButton onPress={handleImport} />
      ) : (
        <Card isPadded={false}>
          <RoutePreview content={content} height={132} />
          <View style={styles.actions}>
            <AppText variant="secondary" color="secondary" style={styles.count}>
              {formatCount(content.route.length, 'point', format)}
            </AppText>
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
          content={content}
          isPatch={isPatch}
          onApply={handleApply}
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
    columnGap: SPACE_SCALE.lg,
    paddingHorizontal: SPACE_SCALE.lg,
  },
  count: { flex: 1, minWidth: 44 },
});

export default RouteSection;
