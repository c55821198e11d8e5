import React, { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/common/Button';
import { PDF_PAGE } from '@/constants/pdfPage';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { CONTENT_WIDTH, PAGE_COLORS } from '@/presentation/pdf/pageStyles';

interface PagePreviewProps {
  html: string;
}

/** The summary, scaled to the available width. It needs a browser, which can also print it. */
const PagePreview: React.FC<PagePreviewProps> = ({ html }) => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [size, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState<number>(PDF_PAGE.height);
  const scale = (size?.width ?? 0) / CONTENT_WIDTH;

  return (
    <>
      <View style={styles.paper}>
        <View onLayout={handleLayout} style={{ height: contentHeight * scale }}>
          <iframe
            ref={frameRef}
            title="Summary page"
            srcDoc={html}
            width={CONTENT_WIDTH}
            height={contentHeight}
            onLoad={({ currentTarget }) =>
              setContentHeight(currentTarget.contentDocument?.body.scrollHeight ?? 0)
            }
            style={{ position: 'absolute', border: 0, transformOrigin: 'top left', scale }}
          />
        </View>
      </View>
      <Button
        label="Print or save as PDF"
        variant="link"
        onPress={() => frameRef.current?.contentWindow?.print()}
      />
    </>
  );
};

const styles = StyleSheet.create({
  paper: { padding: 20, backgroundColor: PAGE_COLORS.surface },
});

export default PagePreview;
