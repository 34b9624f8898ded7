import { DEFAULT_SETTINGS } from '../src/redux/rules/records/collections';
import { FORMAT_KEY, formatText } from '../src/redux/storage/documents';
import { draftOfRecords } from '../src/redux/storage/drafts';
import { PAGE_CHARACTERS } from '../src/redux/storage/pages';
import { finish } from './steps';

const words = (text) => text.split(',');
const PLACES = words(
  'Harbour,Blue Moon,Copper,Starlight,Riverside,Lucky,Old Mill,Midnight,Golden,Lumière,Corner,Palm,Northside,Velvet,Señorita,Union',
);
const TRADES = words('Diner,Café,Barbers,Records,Motel,Tattoo,Cinema,Bakery,Arcade,Lounge,Garage');
const SIGNS = words('script,arrow,window,blade,marquee,border,open sign,clock');
const STREETS = words('Quay Street,Market Row,Foundry Lane,Canal Road,Station Parade,Kiln Yard');
const PARTS = words('Capital,Script,Underline,Border,Tail,Arrow,Star,Outline,Swash,Numerals');
const COLOURS = words(
  'Ruby Red,Clear Red,6500K White,Cobalt,Rose,Turquoise,Gold,Lime,Violet,Coral',
);
const MAKERS = words('Northglass,Lumitube,Vetro Chiaro,Brightbore');
const NOTES = words(
  'Pattern in drawer 14.,Block-out between the letters.,Mounted on clear acrylic.',
);
const RATINGS = [
  [6, 30, 16],
  [7.5, 30, 21],
  [9, 30, 26],
  [9, 30, 26],
  [12, 30, 39],
  [15, 30, 51],
  [15, 60, 58],
];

const DAY_MS = 86_400_000;
const LAST_DAY = Date.UTC(2027, 0, 4);
const DECADE_MS = 3650 * DAY_MS;

/** Seeded choices, from a linear congruential sequence. */
export function createRandom(seed) {
  let state = seed >>> 0;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  const between = (min, max) => min + Math.floor(next() * (max - min + 1));
  const hex = (digits) =>
    between(16 ** digits, 2 * 16 ** digits - 1)
      .toString(16)
      .slice(1);
  return {
    between,
    chance: (share) => next() < share,
    oneOf: (items) => items[between(0, items.length - 1)],
    id: () => `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(6)}${hex(6)}`,
  };
}

const times = (count, make) => Array.from({ length: count }, (unused, i) => make(i));
const instant = (time) => new Date(time).toISOString();

const makeTube = ({ id, oneOf, between, chance }) => ({
  id: id(),
  manufacturer: oneOf(MAKERS),
  productCode: `T-${between(100, 999)}`,
  colorCode: oneOf(COLOURS),
  diameterMm: oneOf([8, 10, 12, 15]),
  gas: oneOf(['neon', 'argon_mercury']),
  pressureTorr: between(8, 16),
  coating: chance(0.4) ? 'Triphosphor' : null,
  createdAt: instant(LAST_DAY - DECADE_MS),
});

function makeHardware({ id }) {
  const item = (name, type, ratingValue, ratingUnit) => ({
    id: id(),
    name,
    type,
    ratingValue,
    ratingUnit,
  });
  return {
    transformers: new Map(
      RATINGS.map(([kv]) => [kv, item(`${kv} kV core and coil`, 'transformer', kv, 'kV')]),
    ),
    electrodes: [
      item('13 mm shell', 'electrode', 30, 'mA'),
      item('15 mm shell', 'electrode', 60, 'mA'),
    ],
  };
}

function makeProject({ id, oneOf, between, chance }, createdAt, isRecent, earlier) {
  const [transformerKv, transformerMa, maxFt] = oneOf(RATINGS);
  const status = isRecent || chance(0.02) ? 'active' : chance(0.7) ? 'installed' : 'archived';
  const isDated = status !== 'active' || chance(0.7);
  return {
    id: id(),
    name: `${oneOf(PLACES)} ${oneOf(TRADES)} ${oneOf(SIGNS)}`,
    clientLocation: `${between(1, 240)} ${oneOf(STREETS)}`,
    installDate: isDated ? instant(createdAt + between(7, 60) * DAY_MS).slice(0, 10) : null,
    status,
    transformerKv,
    transformerMa,
    transformerMaxFt: chance(0.8) ? maxFt : null,
    estimatedLoadMa: transformerMa - (chance(0.05) ? -between(1, 5) : between(1, 9)),
    sourceProjectId: earlier.length > 0 && chance(0.1) ? oneOf(earlier).id : null,
    notes: chance(0.4) ? oneOf(NOTES) : null,
    createdAt: instant(createdAt),
    updatedAt: instant(createdAt + DAY_MS / 2),
  };
}

function makeEntry({ id, oneOf, between, chance }, project, segment) {
  const leakDetected = chance(0.06);
  return {
    id: id(),
    projectId: project.id,
    segmentId: segment?.id ?? null,
    tubeId: segment && chance(0.3) ? segment.tubeId : null,
    type: oneOf(['bombardment', 'vacuum_test', 'leak_check', 'fill']),
    performedAt: instant(Date.parse(project.createdAt) + between(1, 2800) * 60_000),
    gaugeReading: between(1, 60),
    gaugeUnit: 'micron',
    leakDetected,
    leakLocation: leakDetected ? 'Weld at the electrode' : null,
    leakResolved: leakDetected && chance(0.95),
  };
}

/**
 * An invented workshop, ten years old. By default a project has 8 segments and 5 service entries
 * on average; `segments` and `entries` fix those numbers instead.
 */
export function generateRecords({ projects, seed = 1, segments, entries }) {
  const random = createRandom(seed);
  const { id, oneOf, between, chance } = random;
  const { transformers, electrodes } = makeHardware(random);
  const records = {
    projects: [],
    segments: [],
    tubes: times(Math.max(4, Math.round(projects * 0.12)), () => makeTube(random)),
    hardware: [...transformers.values(), ...electrodes],
    projectHardware: [],
    serviceEntries: [],
    settings: [DEFAULT_SETTINGS],
  };

  for (let n = 0; n < projects; n++) {
    const createdAt = LAST_DAY - Math.round(((projects - n) / projects) * DECADE_MS);
    const project = makeProject(random, createdAt, n >= projects - 8, records.projects);
    const tubes = [oneOf(records.tubes), oneOf(records.tubes)];
    const electrode = electrodes[project.transformerMa > 30 ? 1 : 0];
    const parts = times(segments ?? between(2, 14), (position) => ({
      id: id(),
      projectId: project.id,
      position,
      sectionNumber: Math.floor(position / 3) + 1,
      label: `${oneOf(PARTS)} ${position + 1}`,
      tubeId: oneOf(tubes).id,
      hardwareId: chance(0.3) ? electrode.id : null,
      lengthFt: between(2, Math.round(project.transformerKv * 1.4)) / 4,
      notes: chance(0.1) ? oneOf(NOTES) : null,
    }));
    const link = (item, quantity) => ({ projectId: project.id, hardwareId: item.id, quantity });
    records.projects.push(project);
    records.segments.push(...parts);
    records.projectHardware.push(
      link(transformers.get(project.transformerKv), 1),
      link(electrode, 2 * Math.max(1, Math.ceil(parts.length / 3))),
    );
    records.serviceEntries.push(
      ...times(entries ?? between(0, 10), () => makeEntry(random, project, oneOf(parts))),
    );
  }
  return records;
}

/** The stored documents of a workshop, as the repository writes them. */
export function documentsOf(records, { pageCharacters = PAGE_CHARACTERS } = {}) {
  const draft = finish(draftOfRecords(records, pageCharacters));
  return { ...draft.unwritten, [FORMAT_KEY]: formatText({ ...draft, revision: 1 }) };
}
