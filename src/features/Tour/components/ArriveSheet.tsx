import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { Glyph, type GlyphName } from '@/components/atoms/Glyph';
import { PillButton } from '@/components/atoms/PillButton';
import { Tappable } from '@/components/atoms/Tappable';
import { Txt } from '@/components/atoms/Txt';
import { ListRow } from '@/components/molecules/ListRow';
import { PickerSheet } from '@/components/molecules/PickerSheet';
import { SearchBox } from '@/components/molecules/SearchBox';
import { Sheet } from '@/components/molecules/Sheet';
import { useNames } from '@/context/useNames';
import { activeClients, PRIVATE_CLIENT_ID } from '@/domain/directory';
import { fold, joined, matching, tidyLine } from '@/domain/text';
import { destinationsFrom } from '@/domain/tour/destinations';
import type { TourFacts } from '@/domain/tour/state';
import type { Destination } from '@/domain/tour/steps';
import { ClientForm } from '@/features/Clients/components/ClientForm';
import { useTranslation } from '@/i18n';
import { useDirectory } from '@/store/api/directory';
import { useWhereaboutsQuery } from '@/store/api/memory';

import { PlaceForm } from './PlaceForm';

const ICONS: Record<Destination['kind'], GlyphName> = {
  client: 'account-outline',
  place: 'map-marker-outline',
  home: 'home-outline',
};

interface ArriveSheetProps {
  facts: TourFacts;
  /** Where the drive began. */
  from: string;
  onChoose: (at: Destination) => unknown;
  onClose: () => void;
}

/** Asks where a drive ended. */
export function ArriveSheet({ facts, from, onChoose, onClose }: ArriveSheetProps): ReactElement {
  const { t } = useTranslation();
  const nameOf = useNames();
  const directory = useDirectory();
  const { data: whereabouts } = useWhereaboutsQuery();
  const [search, setSearch] = useState('');
  const [form, setForm] = useState<'client' | 'place' | 'job' | null>(null);
  const [givenTo, giveTo] = useState<string>();
  const closeForm = (): void => setForm(null);
  const choose = (at: Destination): unknown =>
    onChoose(at.kind === 'place' ? { ...at, clientId: givenTo } : at);
  const known = whereabouts ? destinationsFrom(from, facts, directory, whereabouts) : [];
  const hintFor = (at: Destination): string | undefined => {
    const isInJob = !!facts.timed && facts.timed.id === facts.stop?.id;
    if (at.kind === 'home') return joined(t('settings.homeBase'), isInJob && t('tour.endsJob'));
    if (at.kind === 'place' && at.place === facts.homePlace) return t('tour.jobGoesOn');
  };

  return (
    <Sheet
      tall
      title={t('tour.where')}
      onClose={onClose}
      actions={
        <>
          <PillButton
            kind="soft"
            className="grow"
            icon="plus"
            label={t('clients.add')}
            onPress={() => setForm('client')}
          />
          <PillButton
            kind="soft"
            className="grow"
            icon="plus"
            label={t('tour.otherPlace')}
            onPress={() => setForm('place')}
          />
        </>
      }
    >
      <SearchBox className="mx-4 mb-1" value={search} onChangeText={setSearch} />
      <FlatList
        data={
          search
            ? matching(known, search, ({ name, address }) => fold(`${name} ${address}`))
            : known
        }
        keyExtractor={({ at }) => JSON.stringify(at)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={8}
        windowSize={3}
        ListEmptyComponent={
          whereabouts && (
            <Txt variant="detail" className="p-5 text-center">
              {t('tour.nowhereKnown')}
            </Txt>
          )
        }
        renderItem={({ item: { at, name, address } }) => (
          <ListRow
            testID="destination"
            icon={ICONS[at.kind]}
            tone={at.kind === 'client' ? 'info' : 'neutral'}
            title={name}
            hint={hintFor(at) ?? address}
            trailing={false}
            onPress={() => choose(at)}
          />
        )}
      />
      {!facts.timed && activeClients(directory.clients).length > 0 && (
        <Tappable
          className="min-h-target flex-row items-center gap-1 px-5"
          onPress={() => setForm('job')}
        >
          <Txt variant="control" color="action">
            {t('tour.placeIsFor', { name: nameOf(givenTo ?? PRIVATE_CLIENT_ID) ?? '' })}
          </Txt>
          <Glyph name="chevron-down" size={18} color="action" />
        </Tappable>
      )}
      {form === 'job' && (
        <PickerSheet
          title={t('field.clientId')}
          choices={[
            ...new Set([
              PRIVATE_CLIENT_ID,
              ...known.flatMap(({ at }) => (at.kind === 'client' ? at.clientId : [])),
            ]),
          ].map((value) => ({ value, label: nameOf(value) ?? '' }))}
          chosen={givenTo ?? PRIVATE_CLIENT_ID}
          onChoose={(id) => giveTo(id === PRIVATE_CLIENT_ID ? undefined : id)}
          onClose={closeForm}
        />
      )}
      {form === 'client' && (
        <ClientForm
          client={{ name: tidyLine(search) }}
          onSaved={(clientId) => choose({ kind: 'client', clientId })}
          onClose={closeForm}
        />
      )}
      {form === 'place' && (
        <PlaceForm
          title={t('tour.otherPlace')}
          initial={tidyLine(search)}
          onSave={(place) => choose({ kind: 'place', place })}
          onClose={closeForm}
        />
      )}
    </Sheet>
  );
}
