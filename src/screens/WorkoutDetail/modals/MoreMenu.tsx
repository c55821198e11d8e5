import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Overlay from '@/components/common/Overlay';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';

interface MoreMenuProps {
  onDelete: () => void;
  onClose: () => void;
}

/** The menu below the header's More button. It is open while it is mounted. */
const MoreMenu: React.FC<MoreMenuProps> = ({ onDelete, onClose }) => (
  <Overlay
    onDismiss={onClose}
    overlayAccessibilityLabel="Close menu"
    style={styles.modal}
    contentContainerStyle={styles.menu}
  >
    <Card isPadded={false}>
      <Button
        label="Delete workout"
        icon={Trash}
        variant="destructiveLink"
        style={styles.item}
        onPress={onDelete}
      />
    </Card>
  </Overlay>
);

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-start', alignItems: 'flex-end' },
  menu: {
    marginTop: MIN_TOUCH_SIZE + SPACE_SCALE.md,
    marginHorizontal: SPACE_SCALE.lg,
    borderRadius: CORNER_RADII.card,
  },
  item: { minHeight: 52, paddingHorizontal: SPACE_SCALE.xl },
});

export default MoreMenu;
