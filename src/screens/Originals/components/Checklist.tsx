import CircleCheck from 'lucide-react-native/icons/circle-check';
import React, { useState } from 'react';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import ScrollBody from '@/components/common/ScrollBody';
import StateMessage from '@/components/common/StateMessage';
import type { ReplacedOriginal } from '@/history/links/replacedOriginals';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';
import OriginalActions from './OriginalActions';
import OriginalRow from './OriginalRow';
import RemovalGuide from './RemovalGuide';

/** More rows would push the steps off the screen. */
const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 20;

interface ChecklistProps {
  rows: readonly ReplacedOriginal[];
  initialKey: string | undefined;
  onDone: () => void;
}

function getKey({ link }: ReplacedOriginal): string {
  return link.original.key;
}

/** The originals, and the steps and actions for the selected one. */
const Checklist: React.FC<ChecklistProps> = ({ rows, initialKey, onDone }) => {
  const { storeName, appName } = useStoreTexts();
  const [selectedKey, setSelectedKey] = useState(initialKey);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const remainingRows = rows.filter(({ state }) => state !== 'removed');
  const selectedRow =
    remainingRows.find((row) => getKey(row) === selectedKey) ?? remainingRows.at(0);
  const shownRows = rows.filter((row, index) => index < rowCount || row === selectedRow);
  const introText =
    rows.length > 1
      ? `Your fixes are saved. Only ${appName} can delete another app’s workout, so these are yours to remove.`
      : `Your fixed copy is saved. Only ${appName} can delete another app’s workout, so this one is yours to remove.`;

  return (
    <>
      <ScrollBody>
        {selectedRow ? (
          <AppText variant="secondary" color="body">
            {introText}
          </AppText>
        ) : (
          <StateMessage
            icon={CircleCheck}
            color="success"
            title="All removed"
            message={`Each workout is in ${storeName} once. If you miss an original, look under Settings → Restore workouts within ${RESTORE_DAY_COUNT} days.`}
          />
        )}
        <RowGroup>
          {shownRows.map((row) => (
            <OriginalRow
              key={getKey(row)}
              original={row}
              isSelected={row === selectedRow}
              onSelect={
                remainingRows.length > 1 && row.state !== 'removed'
                  ? () => setSelectedKey(getKey(row))
                  : undefined
              }
            />
          ))}
          {shownRows.length < rows.length && (
            <Button
              label="Show more"
              variant="link"
              onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
            />
          )}
        </RowGroup>
        {selectedRow?.summary && (
          <RemovalGuide
            key={getKey(selectedRow)}
            summary={selectedRow.summary}
            copies={selectedRow.copies}
          />
        )}
        {selectedRow?.state === 'hidden' && (
          <Notice
            tone="info"
            message={`${storeName} no longer shows this one to Lapwright. That also happens when read access is off or limited, so only you can tell whether it’s gone.`}
          />
        )}
      </ScrollBody>
      {selectedRow ? (
        <OriginalActions key={getKey(selectedRow)} original={selectedRow} />
      ) : (
        <FooterBar>
          <Button label="Back to workouts" onPress={onDone} style={FOOTER_BUTTON_STYLE} />
        </FooterBar>
      )}
    </>
  );
};

export default Checklist;
