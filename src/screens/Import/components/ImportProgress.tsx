import type React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import MeasurementText from '@/components/common/MeasurementText';
import ProgressBar from '@/components/common/ProgressBar';
import ScrollBody from '@/components/common/ScrollBody';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinWithDots } from '@/presentation/format/textFormat';

interface ImportProgressProps {
  title: string;
  detail?: string;
  fraction: number;
  onCancel: () => void;
}

/** The layout of the review, with the progress towards it in place of the headline. */
const ImportProgress: React.FC<ImportProgressProps> = ({ title, detail, fraction, onCancel }) => {
  useAnnouncement(title);
  return (
    <>
      <ScrollBody>
        <Card style={styles.card}>
          <View accessible>
            <AppText variant="caption" color="secondary">
              {title}
            </AppText>
            <MeasurementText
              variant="hero"
              measurement={{ value: String(Math.floor(100 * fraction)), unit: '%' }}
            />
          </View>
          <ProgressBar label="Import progress" fraction={fraction} />
          <AppText variant="small" color="secondary" isTabular>
            {joinWithDots([detail, 'Nothing is saved yet'])}
          </AppText>
        </Card>
        <Skeleton height={190} radius={CORNER_RADII.card} />
        <Skeleton height={106} radius={CORNER_RADII.card} />
      </ScrollBody>
      <FooterBar>
        <Button label="Cancel" variant="tinted" onPress={onCancel} style={FOOTER_BUTTON_STYLE} />
      </FooterBar>
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE_SCALE.sm },
});

export default ImportProgress;
