import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';

import { PillButton } from '@/components/atoms/PillButton';
import { Txt } from '@/components/atoms/Txt';
import { ActionBar } from '@/components/molecules/ActionBar';
import { Field, FieldError } from '@/components/molecules/Field';
import { Page, TopBar } from '@/components/molecules/Page';
import { useFeedback } from '@/context/feedback';
import { byId } from '@/domain/directory';
import { copyToSign } from '@/domain/exports/copies';
import type { CustomerCopy } from '@/domain/exports/customerCopy';
import { clientsSignature } from '@/domain/record/signing';
import type { Attachment, JobRecord } from '@/domain/record/types';
import { isBlank } from '@/domain/text';
import { useTranslation } from '@/i18n';
import type { SignaturePadHandle } from '@/platform/signature/contract';
import { SignaturePad } from '@/platform/signature/SignaturePad';
import { useDirectory } from '@/store/api/directory';
import { useLastSignerQuery } from '@/store/api/memory';
import { useAppDispatch } from '@/store/hooks';
import { sealImage } from '@/store/images';
import { addSignature } from '@/store/recordCommands';

import { HandBack } from '../components/HandBack';
import { SigningSummary } from '../components/SigningSummary';
import { useHeldRecord } from '../hooks/useHeldRecord';

const PAD_SHARE_OF_WINDOW = 0.26;

interface SigningFormProps {
  copy: CustomerCopy;
  usualSigner: string;
  onAccept: (signerName: string, drawing: Attachment) => Promise<void>;
}

function SigningForm({ copy, usualSigner, onAccept }: SigningFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { attempt } = useFeedback();
  const padHeight = useWindowDimensions().height * PAD_SHARE_OF_WINDOW;
  const pad = useRef<SignaturePadHandle>(null);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [lacks, setLacks] = useState({ name: false, ink: false });
  const [hasInk, setHasInk] = useState(false);
  const signerName = typedName ?? usualSigner;

  const accept = async (): Promise<void> => {
    const bytes = await pad.current?.read();
    // Stray dots go, so that the box can ask for a signature.
    if (!bytes) clear();
    setLacks({ name: isBlank(signerName), ink: !bytes });
    if (!bytes || isBlank(signerName) || !navigation.isFocused()) return;
    const drawing = await dispatch(sealImage('signature', { mime: 'image/png', bytes }));
    await onAccept(signerName, drawing);
  };
  const clear = (): void => {
    pad.current?.clear();
    setHasInk(false);
    setLacks({ ...lacks, ink: false });
  };

  return (
    <>
      <SigningSummary copy={copy} />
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

/** Gives the form the customer's copy and nothing else, and stores with the signature what it showed. */
function RecordSigning({
  record,
  onSigned,
}: {
  record: JobRecord;
  onSigned: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const directory = useDirectory();
  const { id: recordId, clientId } = record;
  const lastSigner = useLastSignerQuery(clientId ?? skipToken).data;
  const copy = copyToSign(record, directory);
  const hidPrices = !!byId(directory.clients, clientId)?.hidesPrices;

  return (
    <SigningForm
      copy={copy}
      usualSigner={clientsSignature(record)?.signerName ?? lastSigner ?? ''}
      onAccept={async (signerName, drawing) => {
        const signing = { signerName, drawing, party: copy.party, hidPrices };
        await dispatch(addSignature(recordId, signing, t('media.signedLater')));
        onSigned();
      }}
    />
  );
}

/** Made to be handed to the customer: it shows this job, and nothing else. */
export function SignatureScreen({ route: { params } }: ScreenProps<'Signature'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useHeldRecord(params.id);
  const [isSigned, setIsSigned] = useState(false);
  if (isSigned) return <HandBack />;

  // A form goes on at its signature. A final record's report holds trips, costs and other clients' names.
  const leadsToReport = open?.record.status === 'final' && !open.uncorrected;
  return (
    <Page isDrawnOn>
      <TopBar title={t('media.signTitle')} />
      {open && (
        <RecordSigning
          record={open.record}
          onSigned={() => (leadsToReport ? setIsSigned(true) : navigation.goBack())}
        />
      )}
    </Page>
  );
}
