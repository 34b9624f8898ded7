import { capitalise, counted, listed, quoted } from '../format/text';
import { sameValue } from '../records/collections';
import { groupBy } from '../records/grouping';
import { amountChange, change, hardwareChange, notesChange, tubeChange } from './changes';
import { REMOVED, pairTransformers, pairUp, renumbered } from './pairing';
import { lengthOf } from './segments';
import { formatRating, nameAmong, transformerName, transformerNumberOf } from './transformers';

const MOST_NAMED = 3;

const line = (label, how) => how && `${label}: ${how}`;

function transformerDifferences({ pairs, added, removed }) {
  const count = pairs.length + added.length + removed.length;
  const whole = (verb) => (one) =>
    line(`${transformerName(one.number)} ${verb}`, formatRating(one) || 'no rating');
  const changed = pairs.flatMap(({ was, is }) => {
    const name = nameAmong(count, is.number);
    const figure = (label, field, unit) =>
      line(
        count > 1 ? `${name} ${label}` : capitalise(label),
        amountChange(was[field], is[field], unit),
      );
    return [
      line(name, change(formatRating(was), formatRating(is))),
      figure('maximum footage', 'transformerMaxFt', 'ft'),
      figure('load', 'estimatedLoadMa', 'mA'),
    ];
  });
  return [...removed.map(whole('removed')), ...changed, ...added.map(whole('added'))];
}

const feedChange = (was, is) => (was === REMOVED ? `now ${is}` : change(was, is));

// Each field's name in words, and how it changed from one segment to another.
const SEGMENT_FIELDS = {
  label: ['label', (was, is) => change(quoted(was.label), quoted(is.label))],
  lengthFt: ['length', (was, is) => amountChange(was.lengthFt, is.lengthFt, 'ft')],
  sectionNumber: ['section', (was, is) => change(was.sectionNumber, is.sectionNumber)],
  transformerNumber: [
    'transformer',
    (was, is) => feedChange(...[was, is].map(transformerNumberOf)),
  ],
  tubeId: ['tube', (was, is, { pressureUnit }) => tubeChange(was.tube, is.tube, pressureUnit)],
  hardwareId: ['hardware', (was, is) => hardwareChange(was.hardware, is.hardware)],
  notes: ['notes', (was, is) => notesChange(was.notes, is.notes)],
};

// Closest first.
const SEGMENT_LIKENESSES = [
  Object.keys(SEGMENT_FIELDS),
  ['label', 'sectionNumber'],
  ['label'],
  ['lengthFt', 'tubeId', 'sectionNumber'],
];

const labelsOf = (segments) =>
  listed(
    segments.map(({ label }) => quoted(label)),
    MOST_NAMED,
  );

const nounFor = (segments) => (segments.length === 1 ? 'Segment' : 'Segments');

const subjectOf = (pairs) =>
  pairs.length > MOST_NAMED
    ? counted(pairs.length, 'segment')
    : `${nounFor(pairs)} ${labelsOf(pairs.map(({ is }) => is))}`;

/** Segments that changed alike share a line, and so do many that changed in the same field. */
function fieldDifferences(field, pairs, settings) {
  const [name, describe] = SEGMENT_FIELDS[field];
  const changed = pairs
    .filter(({ was, is }) => !sameValue(was[field], is[field]))
    .map((pair) => ({ ...pair, how: describe(pair.was, pair.is, settings) }))
    .filter(({ how }) => how);
  const alike = [...groupBy(changed, 'how')];
  if (alike.length <= MOST_NAMED) {
    return alike.map(([how, same]) => line(subjectOf(same), `${name} ${how}`));
  }
  const totals = ['was', 'is'].map((side) => lengthOf(changed.map((pair) => pair[side])));
  const inAll = field === 'lengthFt' && amountChange(...totals, 'ft');
  const hows = alike.map(([how]) => how);
  return line(
    subjectOf(changed),
    `${name} ${inAll ? `${inAll} in all` : listed(hows, MOST_NAMED)}`,
  );
}

function segmentDifferences(sourceSegments, repeatSegments, settings) {
  const { pairs, added, removed } = pairUp(sourceSegments, repeatSegments, SEGMENT_LIKENESSES);
  return [
    ...Object.keys(SEGMENT_FIELDS).flatMap((field) => fieldDifferences(field, pairs, settings)),
    line(`${nounFor(added)} added`, labelsOf(added)),
    line(`${nounFor(removed)} removed`, labelsOf(removed)),
    pairs.some(({ was }, i) => i > 0 && was.position < pairs[i - 1].was.position) &&
      'Segments reordered',
  ];
}

function hardwareDifferences(sourceLinks, repeatLinks) {
  const twinIn = (links, { hardwareId }) => links.find((link) => link.hardwareId === hardwareId);
  return [
    ...repeatLinks.map((link) => {
      const original = twinIn(sourceLinks, link);
      if (!original) return `Hardware added: ${link.quantity} × ${link.hardware.name}`;
      const how = change(original.quantity, link.quantity);
      return line(link.hardware.name, how && `quantity ${how}`);
    }),
    ...sourceLinks
      .filter((link) => !twinIn(repeatLinks, link))
      .map((link) => `Hardware removed: ${link.hardware.name}`),
  ];
}

/** One line for each way in which a repeat's build now differs from its source's. */
export function differencesBetween(source, repeat, settings) {
  const transformers = pairTransformers(source.project, repeat.project);
  return [
    line('Notes', notesChange(source.project.notes, repeat.project.notes)),
    ...transformerDifferences(transformers),
    ...segmentDifferences(renumbered(source.segments, transformers), repeat.segments, settings),
    ...hardwareDifferences(source.links, repeat.links),
  ].filter(Boolean);
}
