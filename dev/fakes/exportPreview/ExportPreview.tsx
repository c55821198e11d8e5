import React from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import type { ExportFile } from '@/types/services';
import { readDataUri } from './dataUri';
import PagePreview from './PagePreview';

const MAX_TEXT_LENGTH = 1200;

interface ExportPreviewProps {
  file: ExportFile;
}

function renderContent({ kind, name, uri }: ExportFile): React.ReactNode {
  if (kind === 'png')
    return <Image alt={name} source={{ uri }} resizeMode="contain" style={styles.image} />;
  const bytes = readDataUri(uri);
  const text =
    kind === 'fit' || kind === 'zip'
      ? `A binary file of ${Math.ceil(bytes.length / 1024)} KB`
      : new TextDecoder().decode(bytes);
  if (kind === 'pdf' && Platform.OS === 'web') return <PagePreview html={text} />;
  return (
    <AppText selectable variant="small" color="body" style={styles.text}>
      {text.length > MAX_TEXT_LENGTH ? `${text.slice(0, MAX_TEXT_LENGTH)}…` : text}
    </AppText>
  );
}

/** Shows what a file holds: the image, the summary page, or the start of the text. */
const ExportPreview: React.FC<ExportPreviewProps> = ({ file }) => (
  <Card isPadded={false}>{renderContent(file)}</Card>
);

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 4 / 5 },
  text: { padding: SPACE_SCALE.md, fontSize: 10, lineHeight: 13 },
});

export default ExportPreview;
