import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PdfPreviewProps } from './contract';

const PIXELS_PER_POINT = 96 / 72;

/** Lays the page out at the paper's width, and scales it to fit. */
export function PdfPreview({
  ref,
  file,
  paper,
  accessibilityLabel,
}: PdfPreviewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  useImperativeHandle(ref, () => ({
    async send(): Promise<void> {
      // Browsers name the saved PDF after the outer page.
      const { title } = document;
      document.title = frame.current?.contentDocument?.title ?? title;
      frame.current?.contentWindow?.print();
      document.title = title;
    },
  }));
  const width = paper.width * PIXELS_PER_POINT;
  const scale = room.width / width;

  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <iframe
        ref={frame}
        title={accessibilityLabel}
        src={file.uri}
        style={{
          position: 'absolute',
          width,
          height: room.height / (scale || 1),
          border: 0,
          transform: `scale(${scale})`,
          transformOrigin: 'top left',
        }}
      />
    </View>
  );
}
