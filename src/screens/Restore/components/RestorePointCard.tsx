import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import RowGroup from '@/components/common/RowGroup';
import { SPACE_SCALE } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface RestorePointCardProps {
  texts: { heading: string; availability: string };
  actionLabel: string;
  isDisabled?: boolean;
  onPress: () => void;
  /** The rows that say which workouts it concerns. */
  children: React.ReactNode;
}

const RestorePointCard: React.FC<RestorePointCardProps> = ({
  texts,
  actionLabel,
  isDisabled,
  onPress,
  children,
}) => {
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      {children}
      <View style={[styles.footer, !isLargeText && styles.row]}>
        <View accessible style={styles.texts}>
          <AppText variant="action" color="body">
            {texts.heading}
          </AppText>
          <AppText variant="small" color="secondary">
            {texts.availability}
          </AppText>
        </View>
        <Button
          label={actionLabel}
          variant="tinted"
          isCompact
          isDisabled={isDisabled}
          onPress={onPress}
        />
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  footer: { gap: SPACE_SCALE.sm, paddingVertical: SPACE_SCALE.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1, gap: 1 },
});

export default RestorePointCard;
