import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import IconBadge from '@/components/common/IconBadge';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

interface PolicySectionProps {
  icon: LucideIcon;
  title: string;
  paragraphs: readonly string[];
}

const PolicySection: React.FC<PolicySectionProps> = ({ icon: Icon, title, paragraphs }) => {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconBadge color="accent" size={34}>
          <Icon size={18} color={colors.accent} />
        </IconBadge>
        <AppText role="heading" variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="paragraph" color="body">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACE_SCALE.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.md },
  title: { flex: 1 },
});

export default PolicySection;
