/** What both forms of the mileage summary print around each vehicle's table. */

import type { Vehicle } from '../../directory';
import { FIGURE_NAMES, figureLabel, figureText } from '../../display/figuresText';
import { monthsText } from '../../display/monthsText';
import { groupBy } from '../../grouping';
import { addFigures, DIFFERENCES, type Figures, figuresOf } from '../../logbook/figures';
import { Refusal } from '../../refusal';
import { joined } from '../../text';
import type { ExportContext } from '../context';
import type { VehicleBooks } from '../monthTables';
import { type Content, markup } from './markup';
import { flag, heading, sums } from './parts';

export interface VehiclePart extends VehicleBooks {
  content: Content;
}

function figureSums(figures: Figures, isExtract: boolean, { t, format }: ExportContext): Content {
  const shown = isExtract ? { ...figures, share: null } : figures;
  return sums(
    FIGURE_NAMES.map((name) => {
      const value = figureText(name, shown, format);
      return (
        value !== '' && {
          label: figureLabel(name, t),
          value,
          isPart: DIFFERENCES.some((one) => one === name),
        }
      );
    }),
  );
}

function lockLines({ vehicleId, locks }: VehicleBooks, context: ExportContext): Content {
  const { t, format } = context;
  const vehicle = context.vehicle(vehicleId);
  if (vehicle?.mode !== 'strict') return null;
  const title = ({ name, plate }: Pick<Vehicle, 'name' | 'plate'>): string => joined(name, plate);
  const lines = groupBy(locks, ({ asLocked }) => title(asLocked ?? vehicle)).map(([then, own]) => {
    const text = t('exports.locked', {
      months: monthsText(
        own.map(({ month }) => month),
        format,
      ),
    });
    return then === title(vehicle) ? text : `${text} (${then})`;
  });
  return (lines.length > 0 ? lines : [t('exports.noneLocked')]).map(
    (line) => markup`<p class="apart">${line}</p>`,
  );
}

export function vehicleParts(
  parts: readonly VehiclePart[],
  isExtract: boolean,
  context: ExportContext,
): Content {
  const { t } = context;
  if (parts.length === 0) throw new Refusal('nothingToExport');
  const summed = parts.map((part) => ({ ...part, figures: figuresOf(part.steps) }));
  return [
    flag(isExtract && t('exports.extract')),
    summed.map((part) => {
      const vehicle = context.vehicle(part.vehicleId);
      return [
        heading(
          vehicle?.name ?? t('exports.noVehicle'),
          joined(vehicle?.plate, vehicle?.mode === 'strict' && t('exports.strict')),
        ),
        part.content,
        figureSums(part.figures, isExtract, context),
        lockLines(part, context),
      ];
    }),
    parts.length > 1 && [
      heading(t('exports.allTogether')),
      figureSums(addFigures(summed.map(({ figures }) => figures)), isExtract, context),
    ],
  ];
}
