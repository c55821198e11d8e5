import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AccessSteps from '@/components/AccessSteps';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import { useShowToast } from '@/context/ToastContext';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeAccess } from '@/presentation/store/describeAccess';
import SettingsRow from './SettingsRow';

const UNKNOWN_ACCESS = {
  label: 'Not checked yet',
  description: 'Request access to check again.',
  isComplete: false,
};

const AccessSection: React.FC = () => {
  const { accessStatus, refreshAccess, requestAccess } = useAccess();
  const { storeName } = useStoreTexts();
  const openLink = useOpenLink();
  const showToast = useShowToast();
  const [isRequesting, setIsRequesting] = useState(false);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const { isComplete, ...texts } = accessStatus
    ? describeAccess(accessStatus, storeName)
    : UNKNOWN_ACCESS;

  useEffect(() => void refreshAccess(), [refreshAccess]);

  // The system shows no prompt for a type that was already decided, so the button must answer.
  const handleRequest = async (): Promise<void> => {
    setIsRequesting(true);
    const status = await requestAccess().catch(() => null);
    setIsRequesting(false);
    showToast(
      status && describeAccess(status, storeName).isComplete
        ? `Access to ${storeName} is on.`
        : 'Some access is still off. Follow the steps to turn it on.',
    );
  };

  const buttonProps = { variant: 'tinted', isCompact: true, style: styles.button } as const;
  const handleOpenSettings = (): void => openLink('openHealthAccess');
  const isUpdateRequired = accessStatus?.state === 'updateRequired';
  const isStoreMissing = isUpdateRequired || accessStatus?.state === 'unavailable';
  return (
    <>
      <SectionHeading title={`Access to ${storeName}`} />
      <RowGroup>
        <SettingsRow
          icon={isComplete ? ShieldCheck : Lock}
          color={isComplete ? 'success' : 'time'}
          onPress={isUpdateRequired ? handleOpenSettings : undefined}
          {...texts}
        />
        {isComplete && (
          <SettingsRow
            icon={LifeBuoy}
            label="Missing a workout or a metric?"
            isExpanded={isHelpOpen}
            onPress={() => setIsHelpOpen(!isHelpOpen)}
          />
        )}
        {(isComplete ? isHelpOpen : !isStoreMissing) && (
          <View style={styles.help}>
            {!isComplete && <AppText variant="action">To turn access on</AppText>}
            <AccessSteps />
            <View style={styles.buttons}>
              <Button
                label="Request access"
                isBusy={isRequesting}
                onPress={handleRequest}
                {...buttonProps}
              />
              <Button label="Open settings" onPress={handleOpenSettings} {...buttonProps} />
            </View>
          </View>
        )}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  help: { paddingTop: SPACE_SCALE.md, paddingBottom: SPACE_SCALE.lg, gap: SPACE_SCALE.sm },
  buttons: {
    marginTop: SPACE_SCALE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE_SCALE.sm,
  },
  button: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});

export default AccessSection;
