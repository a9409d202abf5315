import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/atoms/Txt';
import { Callout } from '@/components/molecules/Callout';
import { useFormat } from '@/context/format';
import { byId } from '@/domain/directory';
import { signState } from '@/domain/record/signing';
import type { JobRecord } from '@/domain/record/types';
import { SealedImage } from '@/features/Images/components/SealedImage';
import { useTranslation } from '@/i18n';

export function SignatureBlock({ record }: { record: JobRecord }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { signature } = record;
  const drawing = byId(record.attachments, signature?.attachmentId);
  if (!signature || !drawing) return null;
  return (
    <View className="gap-2">
      {signState(record) === 'changed' && (
        <Callout tone="warning" text={t('common.badge.changed')} />
      )}
      <View className="h-28 border-b border-divider pb-2">
        <SealedImage
          image={drawing}
          size="full"
          label={t('media.signatureOf', { name: signature.signerName })}
        />
      </View>
      <View>
        <Txt variant="strong">{signature.signerName}</Txt>
        <Txt variant="detail">{format.moment(signature.signedAt)}</Txt>
      </View>
    </View>
  );
}
