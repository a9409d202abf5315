import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Field, FieldError } from '@/components/molecules/Field';
import { Page, TopBar } from '@/components/molecules/Page';
import { useFeedback } from '@/context/feedback';
import { withoutEmptyRows } from '@/domain/record/rows';
import type { JobRecord } from '@/domain/record/types';
import { isBlank } from '@/domain/text';
import type { SignaturePadHandle } from '@/platform/signature/contract';
import { SignaturePad } from '@/platform/signature/SignaturePad';
import { useLastSignerQuery } from '@/store/api/memory';
import { useAppDispatch } from '@/store/hooks';
import { sealImage } from '@/store/images';
import { addSignature } from '@/store/recordCommands';

import { SigningSummary } from '../components/SigningSummary';
import { useHeldRecord } from '../hooks/useHeldRecord';

const PAD_SHARE_OF_WINDOW = 0.26;

function SigningForm({ record }: { record: JobRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();
  const padHeight = useWindowDimensions().height * PAD_SHARE_OF_WINDOW;
  const pad = useRef<SignaturePadHandle>(null);
  const { id: recordId, clientId } = record;
  const lastSigner = useLastSignerQuery(clientId ?? skipToken).data;
  const [typedName, setTypedName] = useState<string | null>(null);
  const [lacks, setLacks] = useState({ name: false, ink: false });
  const [hasInk, setHasInk] = useState(false);
  const signerName = typedName ?? record.signature?.signerName ?? lastSigner ?? '';

  const accept = async (): Promise<void> => {
    const bytes = await pad.current?.read();
    // Stray dots go, so that the box can ask for a signature.
    if (!bytes) clear();
    setLacks({ name: isBlank(signerName), ink: !bytes });
    if (!bytes || isBlank(signerName) || !navigation.isFocused()) return;
    const drawing = await dispatch(sealImage('signature', { mime: 'image/png', bytes }));
    await dispatch(
      addSignature(
        recordId,
        { signerName, drawing, party: null, hidPrices: false },
        t('media.signedLater'),
      ),
    );
    navigation.goBack();
  };
  const clear = (): void => {
    pad.current?.clear();
    setHasInk(false);
    setLacks({ ...lacks, ink: false });
  };

  return (
    <>
      <SigningSummary record={record} />
      <View className="shrink gap-2 border-t border-divider bg-white px-4 pb-2 pt-2">
        <Field
          label={t('field.signerName')}
          autoCapitalize="words"
          value={signerName}
          onChangeText={setTypedName}
          error={lacks.name && isBlank(signerName) ? t('refusal.nameNeeded') : undefined}
        />
        <View
          className="shrink overflow-hidden rounded-field border-2 border-dashed border-muted"
          style={{ height: padHeight }}
        >
          <SignaturePad
            ref={pad}
            accessibilityLabel={t('media.signHere')}
            onStrokeStart={() => {
              Keyboard.dismiss();
              setHasInk(true);
            }}
          />
          {!hasInk && (
            <View className="absolute inset-0 items-center justify-center" pointerEvents="none">
              {lacks.ink ? (
                <FieldError text={t('media.padEmpty')} />
              ) : (
                <Txt color="muted">{t('media.signHere')}</Txt>
              )}
            </View>
          )}
        </View>
      </View>
      <ActionBar>
        <PillButton kind="outline" className="grow" label={t('media.clear')} onPress={clear} />
        <PillButton
          className="grow-[2]"
          label={t('media.accept')}
          onPress={() => attempt(accept)}
        />
      </ActionBar>
    </>
  );
}

/** Made to be handed to the customer: it shows this job, and nothing else. */
export function SignatureScreen({ route: { params } }: ScreenProps<'Signature'>): ReactElement {
  const { t } = useTranslation();
  const open = useHeldRecord(params.id);
  return (
    <Page isDrawnOn>
      <TopBar title={t('media.signTitle')} />
      {open && <SigningForm record={withoutEmptyRows(open.record)} />}
    </Page>
  );
}
