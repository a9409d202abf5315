import { bilingual } from '../bilingual';

export const billed = bilingual(
  {
    mark: 'Mark as billed',
    unmark: 'Remove mark',
    marked_one: '{{count}} final record is marked as billed.',
    marked_other: '{{count}} final records are marked as billed.',
    none: 'Nothing to mark. Only final records that are listed whole can be marked.',
    include: 'Include billed',
    includeHint_one: 'Otherwise {{count}} billed record is left out',
    includeHint_other: 'Otherwise {{count}} billed records are left out',
    leftOut_one: 'leaves out {{count}} billed record',
    leftOut_other: 'leaves out {{count}} billed records',
    on: 'Billed on {{day}}',
    changed: 'Changed since it was billed on {{day}}',
    inTotal: 'Billed before, and counted as it now stands',
  },
  {
    mark: 'Als abgerechnet markieren',
    unmark: 'Aufheben',
    marked_one: '{{count}} abgeschlossener Eintrag ist als abgerechnet markiert.',
    marked_other: '{{count}} abgeschlossene Einträge sind als abgerechnet markiert.',
    none: 'Nichts zu markieren. Das geht nur bei abgeschlossenen, vollständig aufgeführten Einträgen.',
    include: 'Auch Abgerechnetes',
    includeHint_one: 'Sonst fehlt {{count}} abgerechneter Eintrag',
    includeHint_other: 'Sonst fehlen {{count}} abgerechnete Einträge',
    leftOut_one: 'ohne {{count}} abgerechneten Eintrag',
    leftOut_other: 'ohne {{count}} abgerechnete Einträge',
    on: 'Abgerechnet am {{day}}',
    changed: 'Seit der Abrechnung am {{day}} geändert',
    inTotal: 'Schon abgerechnet, mit heutigem Stand gezählt',
  },
);
