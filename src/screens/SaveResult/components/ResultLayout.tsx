import React from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FooterBar from '@/components/common/FooterBar';
import ScrollBody from '@/components/common/ScrollBody';

interface ResultLayoutProps {
  footer?: React.ReactNode;
  children: React.ReactNode;
}

/** Centers `children` below the status bar, and scrolls them when they do not fit. */
const ResultLayout: React.FC<ResultLayoutProps> = ({ footer, children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <ScrollBody style={{ marginTop: top }} contentContainerStyle={styles.content}>
        {children}
      </ScrollBody>
      {footer && <FooterBar>{footer}</FooterBar>}
    </>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0 },
});

export default ResultLayout;
