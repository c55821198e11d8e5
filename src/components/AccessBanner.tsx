import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from 'react-native-paper';
import { SPACE_SCALE } from '@/constants/theme';
import { useAccess } from '@/context/AccessContext';
import { useTheme } from '@/context/ThemeContext';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { AccessState } from '@/workout/store/healthStore';
import AccessSteps from './AccessSteps';
import AppText from './common/AppText';
import Button from './common/Button';
import Card from './common/Card';

/** The banner is part of the page, so it does not slide in. */
const STATIC_THEME = { animation: { scale: 0 } };

const TONES = {
  warning: { fill: 'noticeFill', border: 'noticeBorder', text: 'noticeText' },
  hint: { fill: 'track', border: 'border', text: 'text' },
} as const;

interface AccessBannerProps {
  /** Replaces the default heading above the steps. */
  title?: string;
  /** `hint` is for access that may be off, where the store does not tell. */
  tone?: keyof typeof TONES;
}

interface BannerContent {
  title: string;
  /** Replaces the steps where they would not help. */
  message?: string;
  actionLabel?: string;
}

function getBannerContent(state: AccessState | undefined, storeName: string): BannerContent {
  if (state === 'unavailable') {
    return {
      title: `${storeName} isn’t available`,
      message: `Lapwright keeps workouts in ${storeName}, which this device doesn’t offer.`,
    };
  }
  if (state === 'updateRequired') {
    return {
      title: `${storeName} is missing or out of date`,
      message: 'Install or update it from the Play Store, then come back here.',
      actionLabel: `Get ${storeName}`,
    };
  }
  return { title: `Access to ${storeName} is off`, actionLabel: 'Open settings' };
}

/** The denied banner: written steps to turn health access on, and a link to the settings. */
const AccessBanner: React.FC<AccessBannerProps> = ({ title, tone = 'warning' }) => {
  const { colors } = useTheme();
  const { accessStatus } = useAccess();
  const openLink = useOpenLink();
  const content = getBannerContent(accessStatus?.state, useStoreTexts().storeName);
  const { fill, border, text } = TONES[tone];

  return (
    <Card isPadded={false} style={{ borderColor: colors[border] }}>
      {/* Paper puts the children in one `Text`, so the list of steps cannot be among them. */}
      <Banner
        visible
        elevation={0}
        theme={STATIC_THEME}
        style={{ backgroundColor: colors[fill] }}
        contentStyle={styles.bannerContent}
      >
        <AppText variant="rowTitle" color={text}>
          {title ?? content.title}
        </AppText>
      </Banner>
      <View style={styles.help}>
        {content.message ? (
          <AppText variant="secondary" color="body">
            {content.message}
          </AppText>
        ) : (
          <AccessSteps />
        )}
        {content.actionLabel !== undefined && (
          <Button
            label={content.actionLabel}
            variant="tinted"
            onPress={() => openLink('openHealthAccess')}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  // Paper leaves 24 points above the text and 16 below it.
  bannerContent: { marginTop: -SPACE_SCALE.md, marginBottom: -SPACE_SCALE.xs },
  help: { padding: SPACE_SCALE.lg, paddingTop: SPACE_SCALE.md, gap: SPACE_SCALE.md },
});

export default AccessBanner;
