import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { phraseOffers } from '@/components/molecules/phraseOffers';
import { Offers } from '@/components/molecules/PillRow';
import { activeClients, byId } from '@/domain/directory';
import type { Phrase } from '@/domain/habits';
import { samePlace } from '@/domain/record/routes';
import { isSuggested } from '@/domain/suggestions/marking';
import { fold, isBlank } from '@/domain/text';
import { useDirectory } from '@/store/api/directory';
import { useOlderPlacesQuery } from '@/store/api/memory';
import { useSettings } from '@/store/api/settings';

import { useRecord } from '../../hooks/editorContext';
import { useHabits } from '../../hooks/useMemory';

interface PlaceOffersProps {
  rowId: string;
  end: 'from' | 'to';
  onTake: (place: string) => unknown;
}

type Place = Phrase & { clientId?: string; label?: string };

/** An address is also found by its client's name, and a client without one is a place by name. */
function useAddresses(): Place[] {
  const { clients, projects } = useDirectory();
  const sites = projects.filter(({ site, archived }) => site && !archived);
  return [
    ...sites.map(({ clientId, name, site }) => ({ clientId, name, address: site })),
    ...activeClients(clients).map(({ id, name, address }) => ({ clientId: id, name, address })),
  ].map(({ clientId, name, address }): Place => ({
    clientId,
    text: address || name,
    key: fold(`${address} ${name}`),
    label: address ? `${name} · ${address}` : name,
  }));
}

export function PlaceOffers({ rowId, end, onTake }: PlaceOffersProps): ReactElement {
  const record = useRecord();
  const { id: recordId, clientId, segments } = record;
  const { homeBase } = useSettings();
  const { places } = useHabits();
  const addresses = useAddresses();
  const segment = byId(segments, rowId);
  const typed = isSuggested(record, rowId, end) ? '' : (segment?.[end] ?? '');
  const older =
    useOlderPlacesQuery(typed.trim().length > 1 ? { recordId, typed } : skipToken).data ?? [];

  const nearby = [homeBase, ...segments.flatMap(({ from, to }) => [from, to])]
    .filter((text) => !isBlank(text) && !samePlace(text, typed))
    .map((text): Place => ({ text: text.trim(), key: fold(text) }));
  // The segment's other end is no sensible offer.
  const other = segment?.[end === 'from' ? 'to' : 'from'].trim().toLowerCase();
  const known: Place[] = [
    ...addresses.filter((place) => place.clientId === clientId),
    ...places,
    ...nearby,
    ...addresses,
    ...older,
  ];

  const offers = phraseOffers(
    known.filter(({ text }) => text.trim().toLowerCase() !== other),
    typed,
    ({ text }) => onTake(text),
    ({ text, label }) => label ?? text,
  );
  return <Offers offers={offers} />;
}
