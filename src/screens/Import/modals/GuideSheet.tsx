import type React from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Sheet from '@/components/common/Sheet';
import NumberedSteps from '@/components/NumberedSteps';
import type { ExportGuide } from '@/presentation/import/exportGuides';

interface GuideSheetProps {
  guide: ExportGuide;
  isPicking: boolean;
  onChoose: () => void;
  onClose: () => void;
}

const GuideSheet: React.FC<GuideSheetProps> = ({ guide, isPicking, onChoose, onClose }) => (
  <Sheet
    title={guide.title}
    footer={
      <Button
        label="Choose the file"
        isBusy={isPicking}
        onPress={onChoose}
        style={FOOTER_BUTTON_STYLE}
      />
    }
    onClose={onClose}
  >
    <NumberedSteps steps={guide.steps} />
    <AppText variant="secondary" color="body">
      {guide.note}
    </AppText>
  </Sheet>
);

export default GuideSheet;
