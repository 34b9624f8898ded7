import { array, boolean, mixed, number, string } from 'yup';
import { cachedByIdentity } from '../cache';
import {
  GASES,
  GAUGE_UNITS,
  HARDWARE_TYPES,
  LENGTH_UNITS,
  PRESSURE_UNITS,
  SERVICE_TYPES,
  STATUSES,
} from './vocabulary';
import { isDay, isInstant } from '../format/dates';
import {
  NAME_MAX_CHARACTERS,
  NOTES_MAX_CHARACTERS,
  NUMBER_MAX,
  TEXT_MAX_CHARACTERS,
  TRANSFORMERS_MAX,
} from './limits';
import { denoise, formatCount } from '../format/numbers';
import { voltsForKilovolts } from '../input/warnings';
import { fitsIn } from '../format/text';

// A message reads as a clause, so that a form can capitalise it and an import can prefix it.

const REQUIRED = true;
const STRICT = { strict: true };

/** `problemWith` returns what is wrong with a value of the right type, or nothing. */
function field(schema, label, isRequired, problemWith) {
  const problemOf = (value) =>
    value == null ? isRequired && `${label} is required` : problemWith(value);
  return schema
    .nullable()
    .meta({ problemOf })
    .test((value, { createError }) => {
      const problem = problemOf(value);
      // As a function, because yup would read ${…} in a string as a template.
      return !problem || createError({ message: () => problem });
    });
}

const checkedText = (label, isRequired, problemWith) =>
  field(string().typeError(`${label} must be text`), label, isRequired, problemWith);

const text = (label, isRequired, max = TEXT_MAX_CHARACTERS) =>
  checkedText(label, isRequired, (value) => {
    if (isRequired && !value.trim()) return `${label} is required`;
    return !fitsIn(value, max) && `${label} must be at most ${formatCount(max)} characters`;
  });

const id = (label, isRequired) =>
  checkedText(
    label,
    isRequired,
    (value) =>
      !(value && fitsIn(value, TEXT_MAX_CHARACTERS)) &&
      `${label} must be 1–${TEXT_MAX_CHARACTERS} characters`,
  );

const choice = (label, isRequired, choices) => {
  const values = Object.keys(choices);
  return checkedText(
    label,
    isRequired,
    (value) => !values.includes(value) && `${label} must be one of ${values.join(', ')}`,
  );
};

const day = (label) =>
  checkedText(
    label,
    !REQUIRED,
    (value) => !isDay(value) && `${label} must be a real day from 1900 on, such as 2027-03-05`,
  );

const instant = (label, isRequired = REQUIRED) =>
  checkedText(
    label,
    isRequired,
    (value) =>
      !isInstant(value) && `${label} must be a full date and time, such as 2027-03-05T14:10:00Z`,
  );

const checkedNumber = (label, isRequired, problemWith) =>
  field(
    number().typeError(`${label} must be a number`),
    label,
    isRequired,
    (value) => problemWith(value) || (value > NUMBER_MAX && `${label} is too large`),
  );

const notPositive = (label, value) => value <= 0 && `${label} must be above 0`;

const positive = (label) => checkedNumber(label, !REQUIRED, (value) => notPositive(label, value));

const within = (label, isRequired, min, max, unit) =>
  checkedNumber(label, isRequired, (value) => {
    const clean = denoise(value);
    return (clean < min || clean > max) && `${label} must be ${min}–${max} ${unit}`;
  });

const whole = (label, min, isRequired = REQUIRED) =>
  checkedNumber(
    label,
    isRequired,
    (value) =>
      !(Number.isInteger(value) && value >= min) &&
      `${label} must be a whole number, ${min} or more`,
  );

const kilovolts = checkedNumber(
  'transformer kV',
  !REQUIRED,
  (value) => voltsForKilovolts(value) || notPositive('transformer kV', value),
);

const yesOrNo = (label, isRequired = REQUIRED) =>
  field(boolean().typeError(`${label} must be true or false`), label, isRequired, () => false);

const notes = text('notes', !REQUIRED, NOTES_MAX_CHARACTERS);
const recomputed = field(mixed(), 'total', !REQUIRED, () => false);

const TRANSFORMER = {
  transformerKv: kilovolts,
  transformerMa: positive('transformer mA'),
  transformerMaxFt: positive('maximum footage'),
  estimatedLoadMa: within('load', !REQUIRED, 1, 120, 'mA'),
  maxFtUnchecked: yesOrNo('maximum footage unchecked', !REQUIRED),
};

const extraTransformers = field(
  array().typeError('extra transformers must be a list'),
  'extra transformers',
  !REQUIRED,
  (list) => {
    if (list.length >= TRANSFORMERS_MAX)
      return `a sign has at most ${TRANSFORMERS_MAX} transformers`;
    const problems = list.map((one) => recordProblem('transformer', one));
    const first = problems.findIndex(Boolean);
    return first >= 0 && `in transformer ${first + 2}, ${problems[first]}`;
  },
);

/** For each collection, and for one transformer of a project, the schema of each field. */
export const SCHEMAS = {
  transformer: TRANSFORMER,
  projects: {
    id: id('id', REQUIRED),
    name: text('name', REQUIRED, NAME_MAX_CHARACTERS),
    clientLocation: text('client location'),
    installDate: day('installation date'),
    status: choice('status', REQUIRED, STATUSES),
    ...TRANSFORMER,
    extraTransformers,
    totalLengthFt: recomputed,
    sectionCount: recomputed,
    sourceProjectId: id('source project'),
    notes,
    createdAt: instant('creation time'),
    updatedAt: instant('update time'),
  },
  segments: {
    id: id('id', REQUIRED),
    projectId: id('project', REQUIRED),
    position: whole('position', 0),
    sectionNumber: whole('section number', 1),
    transformerNumber: whole('transformer number', 1, !REQUIRED),
    label: text('label', REQUIRED),
    tubeId: id('tube'),
    hardwareId: id('hardware'),
    lengthFt: within('length', REQUIRED, 0.1, 100, 'ft'),
    notes,
  },
  tubes: {
    id: id('id', REQUIRED),
    manufacturer: text('manufacturer', REQUIRED),
    productCode: text('product code'),
    colorCode: text('colour code', REQUIRED),
    diameterMm: within('diameter', REQUIRED, 4, 25, 'mm'),
    gas: choice('gas', REQUIRED, GASES),
    gasNote: text('gas note'),
    pressureTorr: positive('fill pressure'),
    coating: text('coating'),
    // Any name, so that the palette can change. One that it lacks counts as not chosen.
    swatch: text('swatch'),
    notes,
    createdAt: instant('creation time'),
  },
  hardware: {
    id: id('id', REQUIRED),
    name: text('name', REQUIRED),
    type: choice('type', REQUIRED, HARDWARE_TYPES),
    ratingValue: positive('rating'),
    ratingUnit: text('rating unit'),
    currentMa: positive('current'),
    notes,
  },
  projectHardware: {
    projectId: id('project', REQUIRED),
    hardwareId: id('hardware', REQUIRED),
    quantity: whole('quantity', 1),
  },
  serviceEntries: {
    id: id('id', REQUIRED),
    projectId: id('project'),
    segmentId: id('segment'),
    tubeId: id('tube'),
    type: choice('type', REQUIRED, SERVICE_TYPES),
    performedAt: instant('date and time'),
    gaugeReading: positive('gauge reading'),
    gaugeUnit: choice('gauge unit', !REQUIRED, GAUGE_UNITS),
    measuredMa: positive('measured current'),
    leakDetected: yesOrNo('leak detected'),
    leakLocation: text('leak location'),
    leakResolved: yesOrNo('leak resolved'),
    notes,
    formerSubject: text('former subject'),
    createdAt: instant('creation time', !REQUIRED),
  },
  settings: {
    pressureUnit: choice('pressure unit', REQUIRED, PRESSURE_UNITS),
    segmentEntryUnit: choice('segment length unit', REQUIRED, LENGTH_UNITS),
  },
};

/** A function that says what is wrong with a value. A full validation is slow, so only a suspect gets one. */
function checkerOf(schema) {
  const { problemOf } = schema.meta();
  return (value) => {
    if ((value == null || schema.isType(value)) && !problemOf(value)) return null;
    try {
      schema.validateSync(value, STRICT);
      return null;
    } catch (error) {
      if (error.name !== 'ValidationError') throw error;
      return error.message;
    }
  };
}

const checkersOf = cachedByIdentity(
  (schemas) => new Map(Object.entries(schemas).map(([name, schema]) => [name, checkerOf(schema)])),
);

export const fieldProblem = (collection, name, value) =>
  checkersOf(SCHEMAS[collection]).get(name)(value);

export function recordProblem(collection, record) {
  if (typeof record !== 'object' || !record || Array.isArray(record)) return 'it is not a record';
  const checkers = checkersOf(SCHEMAS[collection]);
  const unknown = Object.keys(record).find((name) => !checkers.has(name));
  let problem =
    unknown === undefined ? null : `it has a field that this app does not know: ${unknown}`;
  checkers.forEach((check, name) => (problem ??= check(record[name])));
  return problem;
}
