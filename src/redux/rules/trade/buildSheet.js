import { counted, joinParts } from '../format/text';
import { formatBendLength, formatTotal } from '../format/units';
import { groupBy } from '../records/grouping';
import { mismatchesOf, unrecordedTransformers } from './hardwareMatch';
import { hardwareDetails, tubeDetails, tubeName } from './library';
import { RECHECK } from './maximum';
import { circuitsOf, loneLoadOf } from './power';
import { glassTotalsOf, lengthOf, sectionCountOf, sectionsOf } from './segments';
import { describeInstallation } from './status';
import { formatRating, nameAmong } from './transformers';

const warning = (text) => ({ kind: 'warning', text });

/**
 * What a bender works from, for the screen and for sharing: blocks of lines, each block's first
 * its heading. A line is { text, figure, details, kind }.
 */
export function buildSheetOf(build, { title, settings, includesNotes }) {
  const { project, segments, links } = build;
  const circuits = circuitsOf(build);
  const glass = glassTotalsOf(segments);
  const tubeless = segments.filter(({ tube }) => !tube);
  const notesOf = (record) => includesNotes && record.notes;
  const detailsOf = (tube) => tubeDetails(tube, settings.pressureUnit);

  // Two tubes of one name are told apart where they are used.
  const tubeNames = new Map(
    glass.map(({ tube }) => {
      const hasTwin = glass.some(
        (other) => other.tube !== tube && tubeName(other.tube) === tubeName(tube),
      );
      return [tube, joinParts(tubeName(tube), hasTwin && detailsOf(tube))];
    }),
  );

  const segmentLine = (segment) => ({
    kind: 'segment',
    text: segment.label,
    figure: formatBendLength(segment.lengthFt, settings),
    details: [
      joinParts(tubeNames.get(segment.tube) ?? 'No tube', segment.hardware?.name),
      notesOf(segment),
    ],
  });

  const circuitBlock = ({ number, transformer, load, footage, ...circuit }) => [
    {
      text: nameAmong(circuits.length, number),
      figure: formatRating(transformer) || 'No rating',
      details: [
        `Footage ${footage.figures}`,
        load ? `Load ${load.figures}, ${load.verdict}` : loneLoadOf(transformer),
      ],
    },
    ...[...circuit.warnings, transformer.maxFtUnchecked && RECHECK].map(warning),
    ...sectionsOf(circuit.segments).flatMap((section) => [
      { kind: 'section', text: `Section ${section[0].sectionNumber}` },
      ...section.map(segmentLine),
    ]),
  ];

  const blocks = [
    [
      {
        text: title,
        details: [project.clientLocation, describeInstallation(project), notesOf(project)],
      },
      warning(unrecordedTransformers(build)),
      ...mismatchesOf(build).map(({ message }) => warning(message)),
    ],
    ...circuits.map(circuitBlock),
    [
      { text: 'Glass', figure: formatTotal(lengthOf(segments), settings) },
      ...glass.map(({ tube, lengthFt }) => ({
        text: tubeName(tube),
        figure: formatTotal(lengthFt, settings),
        details: [detailsOf(tube)],
      })),
      { text: tubeless.length > 0 && 'No tube', figure: formatTotal(lengthOf(tubeless), settings) },
    ],
    [
      { text: 'Hardware', figure: counted(sectionCountOf(segments), 'electrode pair') },
      ...[
        ...links.map(({ hardware, quantity }) => [hardware, `× ${quantity}`]),
        ...Array.from(groupBy(segments, 'hardware'), ([item, own]) => [
          item,
          `on ${counted(own.length, 'segment')}`,
        ]),
      ].map(([item, figure]) => ({ text: item.name, figure, details: [hardwareDetails(item)] })),
    ],
  ];
  return blocks.map((lines) =>
    lines
      .filter(({ text }) => text)
      .map((one) => ({ ...one, details: (one.details ?? []).filter(Boolean) })),
  );
}

function lineText({ kind, text, figure, details }, place) {
  const indent = ' '.repeat(place === 0 ? 0 : kind === 'segment' ? 4 : 2);
  const words = `${kind === 'warning' ? 'Warning: ' : ''}${text}${figure ? `: ${figure}` : ''}`;
  return [indent + words, ...details.map((detail) => `${indent}  ${detail}`)].join('\n');
}

export const buildSheetText = (blocks) =>
  blocks.map((lines) => lines.map(lineText).join('\n')).join('\n\n');
