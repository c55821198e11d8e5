import ImageIcon from 'lucide-react-native/icons/image';
import React, { useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import RowGroup from '@/components/common/RowGroup';
import ScrollBody from '@/components/common/ScrollBody';
import SegmentedControl from '@/components/common/SegmentedControl';
import HideEndsSwitch from '@/components/HideEndsSwitch';
import ScrollingSegments from '@/components/ScrollingSegments';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import { selectCardStats } from '@/presentation/card/cardContent';
import { describeUnreadableRoute } from '@/presentation/files/exportTexts';
import type { WorkoutRecord } from '@/workout/model/workout';
import { getCardLayout, type CardShape, type CardStyle } from '../cardLayout';
import { useCardContent } from '../hooks/useCardContent';
import { useCardExport } from '../hooks/useCardExport';
import { useCardPhoto } from '../hooks/useCardPhoto';
import PhotoAccessDialog from '../modals/PhotoAccessDialog';
import CardActions from './CardActions';
import CardCanvas from './CardCanvas';
import CardFrame from './CardFrame';
import CardSkeleton from './CardSkeleton';
import StatChooser from './StatChooser';

const STYLE_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'night', label: 'Night' },
  { value: 'photo', label: 'Photo' },
] as const;

const SHAPE_OPTIONS = [
  { value: 'post', label: 'Post' },
  { value: 'story', label: 'Story' },
] as const;

const SHAPE_ONLY_DESCRIPTION = 'This route stays near its start, so it’s drawn without a map';

interface CardOptions {
  /** The style without a photo, to which the card returns if its photo cannot be drawn. */
  plainStyle: Exclude<CardStyle, 'photo'>;
  isPhotoChosen: boolean;
  shape: CardShape;
  areEndsHidden: boolean;
  /** Null selects the default stats. */
  statLabels: readonly string[] | null;
}

interface CardComposerProps {
  /** Null while loading. */
  record: WorkoutRecord | null;
}

/** The card's preview, its options and its actions. */
const CardComposer: React.FC<CardComposerProps> = ({ record }) => {
  const { scheme: appScheme, colors } = useTheme();
  const { storeName } = useStoreTexts();
  const content = useCardContent(record);
  const cardRef = useRef<View>(null);
  const { runningJobName, isPhotoAccessDenied, exportCard, cancelExport, dismissDenial } =
    useCardExport(cardRef);
  const { photo, choosePhoto, rejectPhoto } = useCardPhoto();
  const [loadedPhotoUri, setLoadedPhotoUri] = useState<string>();
  const [options, setOptions] = useState<CardOptions>({
    plainStyle: appScheme,
    isPhotoChosen: false,
    shape: 'post',
    areEndsHidden: true,
    statLabels: null,
  });

  const { shape, areEndsHidden } = options;
  const cardStyle = options.isPhotoChosen && photo ? 'photo' : options.plainStyle;
  const layout = useMemo(() => getCardLayout(shape, content?.name ?? null), [shape, content]);
  const route = content?.routes[areEndsHidden ? 'hidden' : 'complete'] ?? null;
  const stats = content ? selectCardStats(content, options.statLabels) : [];
  const unreadableReason = record?.unreadableParts.route;

  // A capture that is under way shows the previous options, so it must not be delivered.
  const changeOptions = (changes: Partial<CardOptions>): void => {
    cancelExport();
    setOptions((current) => ({ ...current, ...changes }));
  };

  const handleChoosePhoto = async (): Promise<void> => {
    cancelExport();
    if (await choosePhoto()) changeOptions({ isPhotoChosen: true });
  };

  const handleSelectStyle = (selectedStyle: CardStyle): void => {
    if (selectedStyle !== 'photo') {
      setLoadedPhotoUri(undefined);
      changeOptions({ plainStyle: selectedStyle, isPhotoChosen: false });
    } else if (photo) {
      changeOptions({ isPhotoChosen: true });
    } else {
      void handleChoosePhoto();
    }
  };

  return (
    <>
      <ScrollBody>
        <CardFrame size={layout.size}>
          {content ? (
            <ThemeProvider scheme={cardStyle === 'light' ? 'light' : 'dark'}>
              <CardCanvas
                key={cardStyle === 'photo' ? photo?.uri : [cardStyle, shape, areEndsHidden].join()}
                content={content}
                stats={stats}
                route={route}
                layout={layout}
                cardStyle={cardStyle}
                photoUri={photo?.uri}
                cardRef={cardRef}
                onPhotoLoad={() => setLoadedPhotoUri(photo?.uri)}
                onPhotoError={rejectPhoto}
              />
            </ThemeProvider>
          ) : (
            <CardSkeleton layout={layout} />
          )}
        </CardFrame>
        <ScrollingSegments
          label="Card theme"
          options={STYLE_OPTIONS}
          selectedValue={cardStyle}
          onSelect={handleSelectStyle}
        />
        <SegmentedControl
          label="Card size"
          options={SHAPE_OPTIONS}
          selectedValue={shape}
          onSelect={(selectedShape) => changeOptions({ shape: selectedShape })}
        />
        {cardStyle === 'photo' && (
          <RowGroup>
            <ListRow
              label="Choose another photo"
              leading={<ImageIcon size={20} color={colors.secondary} />}
              onPress={handleChoosePhoto}
            />
          </RowGroup>
        )}
        {route && (
          <HideEndsSwitch
            isOn={areEndsHidden}
            description={route.kind === 'shapeOnly' ? SHAPE_ONLY_DESCRIPTION : undefined}
            onChange={(isOn) => changeOptions({ areEndsHidden: isOn })}
          />
        )}
        {unreadableReason && (
          <Notice message={describeUnreadableRoute(unreadableReason, storeName)} />
        )}
        {content && content.stats.length > 1 && (
          <StatChooser
            stats={content.stats}
            selectedLabels={stats.map(({ label }) => label)}
            onChange={(statLabels) => changeOptions({ statLabels })}
          />
        )}
      </ScrollBody>
      <CardActions
        isDisabled={!content || (cardStyle === 'photo' && loadedPhotoUri !== photo?.uri)}
        runningJobName={runningJobName}
        onExport={(jobName) => content && exportCard(jobName, content.fileName, layout.imageSizePx)}
      />
      {isPhotoAccessDenied && <PhotoAccessDialog onDismiss={dismissDenial} />}
    </>
  );
};

export default CardComposer;
