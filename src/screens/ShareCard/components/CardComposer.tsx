import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import React, { useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import Button from '@/components/common/Button';
import FooterBar, { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import ScrollBody from '@/components/common/ScrollBody';
import SegmentedControl from '@/components/common/SegmentedControl';
import HideEndsSwitch from '@/components/HideEndsSwitch';
import type { ColorScheme } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { describeUnreadableRoute } from '@/presentation/files/exportTexts';
import type { WorkoutRecord } from '@/workout/model/workout';
import { useCardContent } from '../hooks/useCardContent';
import { useCardExport } from '../hooks/useCardExport';
import PhotoAccessDialog from '../modals/PhotoAccessDialog';
import CardCanvas from './CardCanvas';
import CardFrame from './CardFrame';
import CardSkeleton from './CardSkeleton';

const SCHEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const SHAPE_ONLY_DESCRIPTION = 'This route stays near its start, so it’s drawn without a map';

interface CardOptions {
  scheme: ColorScheme;
  areEndsHidden: boolean;
}

interface CardComposerProps {
  /** Null while loading. */
  record: WorkoutRecord | null;
}

/** The card's preview, its options and its actions. */
const CardComposer: React.FC<CardComposerProps> = ({ record }) => {
  const { scheme: appScheme } = useTheme();
  const { storeName } = useStoreTexts();
  const content = useCardContent(record);
  const cardRef = useRef<View>(null);
  const { runningJobName, isPhotoAccessDenied, exportCard, cancelExport, dismissDenial } =
    useCardExport(cardRef);
  const [options, setOptions] = useState<CardOptions>({ scheme: appScheme, areEndsHidden: true });

  const routeName = options.areEndsHidden ? 'hidden' : 'complete';
  const route = content?.routes[routeName] ?? null;
  const unreadableReason = record?.unreadableParts.route;

  // A capture that is under way shows the previous options, so it must not be delivered.
  const handleChangeOptions = (changes: Partial<CardOptions>): void => {
    cancelExport();
    setOptions({ ...options, ...changes });
  };

  return (
    <>
      <ScrollBody>
        <CardFrame>
          {content ? (
            <ThemeProvider scheme={options.scheme}>
              <CardCanvas
                key={`${options.scheme}-${routeName}`}
                content={content}
                route={route}
                cardRef={cardRef}
              />
            </ThemeProvider>
          ) : (
            <CardSkeleton />
          )}
        </CardFrame>
        <SegmentedControl
          label="Card theme"
          options={SCHEME_OPTIONS}
          selectedValue={options.scheme}
          onSelect={(scheme) => handleChangeOptions({ scheme })}
        />
        {route && (
          <HideEndsSwitch
            isOn={options.areEndsHidden}
            description={route.kind === 'shapeOnly' ? SHAPE_ONLY_DESCRIPTION : undefined}
            onChange={(areEndsHidden) => handleChangeOptions({ areEndsHidden })}
          />
        )}
        {unreadableReason && (
          <Notice message={describeUnreadableRoute(unreadableReason, storeName)} />
        )}
      </ScrollBody>
      <FooterBar>
        <Button
          label="Save image"
          variant="tinted"
          icon={Download}
          isDisabled={!content}
          isBusy={runningJobName === 'save'}
          style={[FOOTER_BUTTON_STYLE, styles.action]}
          onPress={() => content && exportCard('save', content.fileName)}
        />
        <Button
          label="Share"
          icon={Share}
          isDisabled={!content}
          isBusy={runningJobName === 'share'}
          style={[FOOTER_BUTTON_STYLE, styles.action]}
          onPress={() => content && exportCard('share', content.fileName)}
        />
      </FooterBar>
      {isPhotoAccessDenied && <PhotoAccessDialog onDismiss={dismissDenial} />}
    </>
  );
};

const styles = StyleSheet.create({
  action: { minWidth: '42%' },
});

export default CardComposer;
