import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/common/Button';
import Overlay from '@/components/common/Overlay';
import RowGroup from '@/components/common/RowGroup';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';

interface MoreMenuProps {
  onEditTexts: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The menu below the header's More button. It is open while it is mounted. */
const MoreMenu: React.FC<MoreMenuProps> = ({ onEditTexts, onDelete, onClose }) => (
  <Overlay
    onDismiss={onClose}
    overlayAccessibilityLabel="Close menu"
    style={styles.modal}
    contentContainerStyle={styles.menu}
  >
    <RowGroup>
      <Button
        label="Name and notes"
        icon={NotebookPen}
        variant="link"
        style={styles.item}
        onPress={onEditTexts}
      />
      <Button
        label="Delete workout"
        icon={Trash}
        variant="destructiveLink"
        style={styles.item}
        onPress={onDelete}
      />
    </RowGroup>
  </Overlay>
);

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  menu: {
    marginTop: MIN_TOUCH_SIZE + SPACE_SCALE.md,
    marginHorizontal: SPACE_SCALE.lg,
    borderRadius: CORNER_RADII.card,
  },
  item: {
    minHeight: 52,
    justifyContent: 'flex-start',
    gap: SPACE_SCALE.md,
    paddingRight: SPACE_SCALE.lg,
  },
});

export default MoreMenu;
