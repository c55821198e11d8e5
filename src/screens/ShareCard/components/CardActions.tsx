import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import React from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import type { CardJobName } from '../hooks/useCardExport';

interface CardActionsProps {
  isDisabled: boolean;
  runningJobName: CardJobName | null;
  onExport: (jobName: CardJobName) => void;
}

const CardActions: React.FC<CardActionsProps> = ({ isDisabled, runningJobName, onExport }) => (
  <FooterBar>
    <Button
      label="Save image"
      variant="tinted"
      icon={Download}
      isDisabled={isDisabled}
      isBusy={runningJobName === 'save'}
      style={[FOOTER_BUTTON_STYLE, styles.action]}
      onPress={() => onExport('save')}
    />
    <Button
      label="Share"
      icon={Share}
      isDisabled={isDisabled}
      isBusy={runningJobName === 'share'}
      style={[FOOTER_BUTTON_STYLE, styles.action]}
      onPress={() => onExport('share')}
    />
  </FooterBar>
);

const styles = StyleSheet.create({
  action: { minWidth: '42%' },
});

export default CardActions;
