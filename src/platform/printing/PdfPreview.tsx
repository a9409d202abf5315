import { useImperativeHandle, type ReactElement } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import { palette } from '@/theme/tokens';

import { outbox } from '../sharing/outbox';
import type { PdfPreviewProps } from './contract';

export function PdfPreview({
  ref,
  file,
  accessibilityLabel,
  onError,
}: PdfPreviewProps): ReactElement {
  useImperativeHandle(ref, () => ({ send: () => outbox.share(file) }));
  return (
    <View style={{ flex: 1 }} accessible aria-label={accessibilityLabel}>
      <Pdf
        source={{ uri: file.uri }}
        trustAllCerts={false}
        style={{ flex: 1, backgroundColor: palette.page }}
        onError={onError}
      />
    </View>
  );
}
