import React from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from 'react-native-paper';
import type { StoreTexts } from '@/constants/storeTexts';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import { useTheme } from '@/context/ThemeContext';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { AccessState } from '@/types/healthStore';
import AppText from './common/AppText';

/** The banner is part of the page, so it does not slide in. */
const STATIC_THEME = { animation: { scale: 0 } };

const TONES = {
  warning: { fill: 'noticeFill', border: 'noticeBorder', text: 'noticeText', action: 'noticeText' },
  hint: { fill: 'surface', border: 'border', text: 'body', action: 'accent' },
} as const;

interface AccessBannerProps {
  /** Replaces the default heading above the steps. */
  title?: string;
  /** `hint` is for access that may be off, where the store does not tell. */
  tone?: keyof typeof TONES;
}

interface BannerContent {
  title: string;
  lines: readonly string[];
  actionLabel: string | null;
}

function getBannerContent(
  state: AccessState | undefined,
  { storeName, accessSteps }: StoreTexts,
): BannerContent {
  if (state === 'unavailable') {
    return {
      title: `${storeName} isn’t available`,
      lines: [`Lapwright keeps workouts in ${storeName}, which this device doesn’t offer.`],
      actionLabel: null,
    };
  }
  if (state === 'updateRequired') {
    return {
      title: `${storeName} is missing or out of date`,
      lines: ['Install or update it from the Play Store, then come back here.'],
      actionLabel: `Get ${storeName}`,
    };
  }
  return {
    title: `Access to ${storeName} is off`,
    lines: accessSteps.map((step, index) => `${index + 1}. ${step}`),
    actionLabel: 'Open settings',
  };
}

/** The denied banner: written steps to turn health access on, and a link to the settings. */
const AccessBanner: React.FC<AccessBannerProps> = ({ title, tone = 'warning' }) => {
  const { colors } = useTheme();
  const { accessStatus } = useAccess();
  const openLink = useOpenLink();
  const content = getBannerContent(accessStatus?.state, useStoreTexts());
  const tokens = TONES[tone];
  const action = {
    onPress: (): void => openLink('openHealthAccess'),
    textColor: colors[tokens.action],
    contentStyle: styles.action,
    labelStyle: styles.actionLabel,
  };

  return (
    <Banner
      visible
      elevation={0}
      theme={STATIC_THEME}
      actions={content.actionLabel ? [{ ...action, label: content.actionLabel }] : []}
      style={[
        styles.banner,
        { backgroundColor: colors[tokens.fill], borderColor: colors[tokens.border] },
      ]}
    >
      <AppText variant="rowTitle" color={tokens.text} style={styles.title}>
        {title ?? content.title}
      </AppText>
      {content.lines.map((line) => (
        <AppText key={line} variant="secondary" color={tokens.text} style={styles.line}>
          {`\n${line}`}
        </AppText>
      ))}
    </Banner>
  );
};

const styles = StyleSheet.create({
  banner: { borderWidth: 1, borderRadius: CORNER_RADII.card },
  title: { lineHeight: 26 },
  line: { lineHeight: 22 },
  action: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE_SCALE.xs },
  actionLabel: { fontWeight: '700' },
});

export default AccessBanner;
