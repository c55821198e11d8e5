import FileX from 'lucide-react-native/icons/file-x';
import type React from 'react';
import type { ScanFailure } from '@/batchJob/import/scanImport';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import RowGroup from '@/components/common/RowGroup';
import ScrollBody from '@/components/common/ScrollBody';
import PageMessage from '@/components/PageMessage';
import type { ErrorText } from '@/presentation/import/describeProblem';
import FailureRow from './FailureRow';

const MAX_LISTED_COUNT = 20;

interface ImportFailureProps extends ErrorText {
  /** Listed if there are several. */
  failures?: readonly ScanFailure[];
  isPicking: boolean;
  onChoose: () => void;
}

const ImportFailure: React.FC<ImportFailureProps> = ({
  title,
  message,
  failures = [],
  isPicking,
  onChoose,
}) => (
  <>
    <ScrollBody>
      <PageMessage icon={FileX} color="time" title={title} message={message} />
      {failures.length > 1 && (
        <RowGroup>
          {failures.slice(0, MAX_LISTED_COUNT).map((failure) => (
            <FailureRow key={failure.id} failure={failure} />
          ))}
        </RowGroup>
      )}
    </ScrollBody>
    <FooterBar>
      <Button
        label="Choose files"
        isBusy={isPicking}
        onPress={onChoose}
        style={FOOTER_BUTTON_STYLE}
      />
    </FooterBar>
  </>
);

export default ImportFailure;
