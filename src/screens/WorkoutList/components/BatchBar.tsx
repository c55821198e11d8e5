import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { countOutcomes, hasEnded } from '@/batchJob/batch';
import AppText from '@/components/common/AppText';
import FooterBar from '@/components/common/FooterBar';
import ProgressBar from '@/components/common/ProgressBar';
import Touchable from '@/components/common/Touchable';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useBatch } from '@/context/BatchContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { StackNavigation } from '@/navigation/routeParams';
import { describeHeadline, describeStatus } from '@/presentation/batch/describeProgress';

/** Stays below the list from the start of a batch until its result is dismissed. */
const BatchBar: React.FC = () => {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const { storeName } = useStoreTexts();
  const batch = useBatch();
  if (!batch) return null;

  const headline = describeHeadline(batch, format);
  const statusText = describeStatus(batch, storeName, format);
  return (
    <FooterBar>
      <Touchable
        aria-label={`${headline}, ${statusText}`}
        onPress={() => navigation.navigate('Batch')}
        style={styles.bar}
      >
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="rowTitle" isTabular maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              {headline}
            </AppText>
            <AppText variant="small" color="secondary" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
              {statusText}
            </AppText>
          </View>
          <ChevronRight size={18} color={colors.secondary} />
        </View>
        {!hasEnded(batch) && (
          <ProgressBar label="Progress" fraction={countOutcomes(batch) / batch.itemCount} />
        )}
      </Touchable>
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: SPACE_SCALE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.md },
  texts: { flex: 1, gap: 1 },
});

export default BatchBar;
