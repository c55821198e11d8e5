import Files from 'lucide-react-native/icons/files';
import React, { useState } from 'react';
import ActionRow from '@/components/common/ActionRow';
import AppText from '@/components/common/AppText';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import ScrollBody from '@/components/common/ScrollBody';
import SectionHeading from '@/components/common/SectionHeading';
import { EXPORT_GUIDES, type ExportGuide } from '@/presentation/import/exportGuides';
import GuideSheet from '../modals/GuideSheet';

interface FileChooserProps {
  /** True while the picker is open, and while it copies the files. */
  isPicking: boolean;
  onChoose: () => void;
}

const FileChooser: React.FC<FileChooserProps> = ({ isPicking, onChoose }) => {
  const [openGuide, setOpenGuide] = useState<ExportGuide | null>(null);
  return (
    <>
      <ScrollBody>
        <RowGroup>
          <ActionRow
            icon={Files}
            label="Choose files"
            description="GPX, TCX, FIT, or a whole ZIP"
            isBusy={isPicking}
            onPress={onChoose}
          />
        </RowGroup>
        <AppText variant="secondary" color="secondary">
          You see what’s new before anything is saved, and nothing leaves your phone.
        </AppText>
        <SectionHeading title="How to get your history" />
        <RowGroup>
          {EXPORT_GUIDES.map((guide) => (
            <ListRow
              key={guide.name}
              label={guide.name}
              description={guide.summary}
              onPress={() => setOpenGuide(guide)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
      {openGuide && (
        <GuideSheet
          guide={openGuide}
          isPicking={isPicking}
          onChoose={onChoose}
          onClose={() => setOpenGuide(null)}
        />
      )}
    </>
  );
};

export default FileChooser;
