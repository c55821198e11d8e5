import React, { useState } from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import HideEndsSwitch from '@/components/HideEndsSwitch';

interface PdfOptionsProps {
  isBusy: boolean;
  onCreate: (areEndsHidden: boolean) => void;
  onBack: () => void;
}

/** The second page of the Export sheet. */
const PdfOptions: React.FC<PdfOptionsProps> = ({ isBusy, onCreate, onBack }) => {
  const [areEndsHidden, setAreEndsHidden] = useState(true);
  return (
    <>
      <AppText variant="paragraph" color="body">
        Your route, stats, charts, splits and laps, ready to print or send.
      </AppText>
      <HideEndsSwitch isOn={areEndsHidden} onChange={setAreEndsHidden} />
      <Button label="Create PDF" isBusy={isBusy} onPress={() => onCreate(areEndsHidden)} />
      <Button label="Other formats" variant="link" onPress={onBack} />
    </>
  );
};

export default PdfOptions;
