import React from 'react';
import AppText from '@/components/common/AppText';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/presentation/format/textFormat';
import { formatDecimal } from '@/utils/numberFormat';

interface ResultCountProps {
  resultCount: number;
  totalCount: number;
}

const ResultCount: React.FC<ResultCountProps> = ({ resultCount, totalCount }) => {
  const format = useDisplayFormat();
  const totalText = formatCount(totalCount, 'workout', format);
  const text = `${formatDecimal(resultCount, 0, format)} of ${totalText}`;
  useAnnouncement(text);
  return (
    <AppText variant="secondary" color="secondary">
      {text}
    </AppText>
  );
};

export default ResultCount;
