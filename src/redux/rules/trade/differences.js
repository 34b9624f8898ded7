import { sameValue } from '../records/collections';
import { glassOf, tubeName } from './library';
import { formatAmount } from '../format/numbers';
import { formatRating } from './power';
import { quoted } from '../format/text';

// A build is { project, segments, links }: segments in layout order with their `tube` and
// `hardware` records, and links with their `hardware` record.

const NONE = 'none';
const amountOrNone = (value, unit) => (value == null ? NONE : formatAmount(value, unit));

const PROJECT_FIGURES = {
  Transformer: (project) => formatRating(project) || NONE,
  'Maximum footage': (project) => amountOrNone(project.transformerMaxFt, 'ft'),
  Load: (project) => amountOrNone(project.estimatedLoadMa, 'mA'),
};

const SEGMENT_FIELDS = [
  ['label', 'label', ({ label }) => quoted(label)],
  ['lengthFt', 'length', ({ lengthFt }) => formatAmount(lengthFt, 'ft', 3)],
  ['sectionNumber', 'section', ({ sectionNumber }) => sectionNumber],
  ['tubeId', 'tube', ({ tube }) => (tube ? tubeName(tube) : NONE)],
  ['hardwareId', 'hardware', ({ hardware }) => hardware?.name ?? NONE],
  ['notes', 'notes', () => ''],
];

const change = (was, is) => (was === is ? 'changed' : `${was} → ${is}`);

const figureDifferences = (source, repeat) =>
  Object.entries(PROJECT_FIGURES)
    .filter(([, show]) => show(source) !== show(repeat))
    .map(([label, show]) => `${label}: ${change(show(source), show(repeat))}`);

// A copied segment keeps no link to its original, so pairs are found by likeness, closest first.
const LIKENESSES = [
  SEGMENT_FIELDS.map(([field]) => field),
  ['label', 'sectionNumber'],
  ['label'],
  ['lengthFt', 'tubeId', 'sectionNumber'],
];

/** Maps each of the repeat's segments to the source's segment that it came from, if any. */
function pairSegments(sourceSegments, repeatSegments) {
  const originals = new Map();
  const unpaired = [...sourceSegments];
  for (const fields of LIKENESSES) {
    for (const segment of repeatSegments.filter((candidate) => !originals.has(candidate))) {
      const index = unpaired.findIndex((other) =>
        fields.every((field) => sameValue(segment[field], other[field])),
      );
      if (index >= 0) originals.set(segment, unpaired.splice(index, 1)[0]);
    }
  }
  return { originals, removed: unpaired };
}

function segmentChanges(original, segment) {
  const changes = SEGMENT_FIELDS.filter(
    ([field]) => !sameValue(original[field], segment[field]),
  ).map(([, label, show]) => `${label} ${change(show(original), show(segment))}`);
  return changes.length ? [`Segment ${quoted(segment.label)}: ${changes.join(', ')}`] : [];
}

function segmentDifferences(sourceSegments, repeatSegments) {
  const { originals, removed } = pairSegments(sourceSegments, repeatSegments);
  const places = repeatSegments
    .filter((segment) => originals.has(segment))
    .map((segment) => sourceSegments.indexOf(originals.get(segment)));
  const isReordered = places.some((place, i) => i > 0 && place < places[i - 1]);
  return [
    ...repeatSegments.flatMap((segment) =>
      originals.has(segment)
        ? segmentChanges(originals.get(segment), segment)
        : [`Segment added: ${quoted(segment.label)}`],
    ),
    ...removed.map((segment) => `Segment removed: ${quoted(segment.label)}`),
    ...(isReordered ? ['Segments reordered'] : []),
  ];
}

function hardwareDifferences(sourceLinks, repeatLinks) {
  const twinIn = (links, { hardwareId }) => links.find((link) => link.hardwareId === hardwareId);
  return [
    ...repeatLinks.flatMap((link) => {
      const original = twinIn(sourceLinks, link);
      if (!original) return [`Hardware added: ${link.quantity} × ${link.hardware.name}`];
      return original.quantity === link.quantity
        ? []
        : [`${link.hardware.name}: quantity ${change(original.quantity, link.quantity)}`];
    }),
    ...sourceLinks
      .filter((link) => !twinIn(repeatLinks, link))
      .map((link) => `Hardware removed: ${link.hardware.name}`),
  ];
}

/** One line for each way in which a repeat now differs from its source. */
export const differencesBetween = (source, repeat) => [
  ...figureDifferences(source.project, repeat.project),
  ...segmentDifferences(source.segments, repeat.segments),
  ...hardwareDifferences(source.links, repeat.links),
];

/** Why a maximum footage that an active repeat still shares with its source may no longer apply. */
export function reasonToRecheckMaximum(source, repeat) {
  const { status, transformerMaxFt } = repeat.project;
  if (status !== 'active') return null;
  if (transformerMaxFt == null || transformerMaxFt !== source.project.transformerMaxFt) return null;
  if (glassOf(source.segments) !== glassOf(repeat.segments)) return 'glass';
  return formatRating(source.project) === formatRating(repeat.project) ? null : 'transformer';
}
