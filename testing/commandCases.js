import * as library from '../src/redux/commands/library';
import * as projects from '../src/redux/commands/projects';
import * as segments from '../src/redux/commands/segments';
import * as service from '../src/redux/commands/service';
import * as workshop from '../src/redux/commands/workshop';
import { aHardwareItem, aProject, aSegment, aTube, anEntry, recordsOf } from './records';
import { NOW, ONE_TRANSFORMER as transformers } from './storeDriver';

// One small workshop, and what each command must make of it, written out by hand.

const arrow = aProject('Arrow', { transformerKv: 9, totalLengthFt: 5.5, sectionCount: 2 });
const twin = aProject('Twin', { status: 'archived', sourceProjectId: 'Arrow' });
const shaft = aSegment('Arrow', 'Shaft', { lengthFt: 3.5, tubeId: 'Ruby' });
const head = aSegment('Arrow', 'Head', { position: 1, sectionNumber: 2, hardwareId: 'Shell' });
const [ruby, spare] = ['Ruby', 'Spare'].map((name) => aTube(name));
const [coil, shell, boot] = ['Coil', 'Shell', 'Boot'].map((name) => aHardwareItem(name));
const link = { projectId: 'Arrow', hardwareId: 'Coil', quantity: 1 };
const onShaft = anEntry('on shaft', { projectId: 'Arrow', segmentId: shaft.id });
const onSpare = anEntry('on spare', { tubeId: 'Spare' });

export const START = recordsOf({
  projects: [arrow, twin],
  segments: [shaft, head],
  tubes: [ruby, spare],
  hardware: [coil, shell, boot],
  projectHardware: [link],
  serviceEntries: [onShaft, onSpare],
});

const arrowWith = (fields) => ({ projects: [{ ...arrow, updatedAt: NOW, ...fields }, twin] });
const fill = { type: 'fill', performedAt: NOW, leakDetected: false, leakResolved: false };
const tail = { label: 'Tail', sectionNumber: 3, lengthFt: 1.25 };
const gold = { manufacturer: 'Lumitube', colorCode: 'Gold', diameterMm: 10, gas: 'neon' };

/** Each is [command, the collections that it changes, as they must then be]. */
export const CASES = {
  'add a project': [
    projects.saveProject({ id: 'Clock', isNew: true, fields: { name: 'Clock', transformers } }),
    { projects: [arrow, twin, aProject('Clock', { createdAt: NOW, updatedAt: NOW })] },
  ],
  'edit a project': [
    projects.saveProject({ id: 'Arrow', fields: { notes: 'Drawer 4', transformers } }),
    arrowWith({ notes: 'Drawer 4' }),
  ],
  'mark a project installed': [
    projects.changeStatus({ id: 'Arrow', status: 'installed' }),
    arrowWith({ status: 'installed', installDate: '2027-01-05' }),
  ],
  'repeat a project': [
    projects.repeatProject({ sourceId: 'Arrow' }),
    {
      projects: [
        arrow,
        twin,
        {
          ...arrow,
          ...{ id: 'new 1', name: 'Arrow (repeat)', installDate: null, sourceProjectId: 'Arrow' },
          ...{ createdAt: NOW, updatedAt: NOW },
        },
      ],
      segments: [
        shaft,
        head,
        { ...shaft, id: 'new 2', projectId: 'new 1' },
        { ...head, id: 'new 3', projectId: 'new 1' },
      ],
      projectHardware: [link, { ...link, projectId: 'new 1' }],
    },
  ],
  'delete a project': [
    projects.deleteProject({ id: 'Arrow' }),
    {
      projects: [{ ...twin, sourceProjectId: null }],
      segments: [],
      projectHardware: [],
      serviceEntries: [
        { ...onShaft, projectId: null, segmentId: null, formerSubject: 'Arrow · Shaft' },
        onSpare,
      ],
    },
  ],
  'add a segment': [
    segments.saveSegment({ id: 'Tail', isNew: true, projectId: 'Arrow', fields: tail }),
    {
      ...arrowWith({ totalLengthFt: 6.8, sectionCount: 3 }),
      segments: [shaft, head, { id: 'Tail', projectId: 'Arrow', position: 2, ...tail }],
    },
  ],
  'edit a segment': [
    segments.saveSegment({
      id: head.id,
      projectId: 'Arrow',
      fields: { lengthFt: 4, sectionNumber: 1 },
    }),
    {
      ...arrowWith({ totalLengthFt: 7.5, sectionCount: 1 }),
      segments: [shaft, { ...head, lengthFt: 4, sectionNumber: 1 }],
    },
  ],
  'change a tube throughout': [
    segments.changeTube({ projectId: 'Arrow', fromId: 'Ruby', toId: 'Spare' }),
    { ...arrowWith(), segments: [{ ...shaft, tubeId: 'Spare' }, head] },
  ],
  'replace a transformer on site': [
    projects.saveProject({
      id: 'Arrow',
      isRepair: true,
      fields: { transformers: [{ ...transformers[0], transformerKv: 12 }] },
    }),
    {
      ...arrowWith({ transformerKv: 12 }),
      serviceEntries: [
        onShaft,
        onSpare,
        {
          ...fill,
          id: 'new 1',
          type: 'repair',
          projectId: 'Arrow',
          createdAt: NOW,
          notes: 'Replaced on site. Transformer: 9 kV to 12 kV.',
        },
      ],
    },
  ],
  'move a segment': [
    segments.moveSegment({ id: shaft.id, toIndex: 1 }),
    {
      ...arrowWith(),
      segments: [
        { ...shaft, position: 1 },
        { ...head, position: 0 },
      ],
    },
  ],
  'delete a segment': [
    segments.deleteSegment({ id: shaft.id }),
    {
      ...arrowWith({ totalLengthFt: 2, sectionCount: 1 }),
      segments: [head],
      serviceEntries: [{ ...onShaft, segmentId: null, formerSubject: 'Shaft' }, onSpare],
    },
  ],
  'add a tube': [
    library.saveTube({ id: 'Gold', isNew: true, fields: gold }),
    { tubes: [ruby, spare, { id: 'Gold', ...gold, createdAt: NOW }] },
  ],
  'delete a tube': [
    library.deleteLibraryItem({ collection: 'tubes', id: 'Spare' }),
    {
      tubes: [ruby],
      serviceEntries: [onShaft, { ...onSpare, tubeId: null, formerSubject: 'Spare, 12 mm' }],
    },
  ],
  'edit hardware': [
    library.saveHardware({ id: 'Boot', fields: { type: 'housing' } }),
    { hardware: [coil, shell, { ...boot, type: 'housing' }] },
  ],
  'delete hardware': [
    library.deleteLibraryItem({ collection: 'hardware', id: 'Boot' }),
    { hardware: [coil, shell] },
  ],
  'link hardware': [
    library.linkHardware({ ...link, hardwareId: 'Boot', quantity: 4 }),
    { ...arrowWith(), projectHardware: [link, { ...link, hardwareId: 'Boot', quantity: 4 }] },
  ],
  'replace a link': [
    library.linkHardware({ ...link, hardwareId: 'Boot', replaces: 'Coil' }),
    { ...arrowWith(), projectHardware: [{ ...link, hardwareId: 'Boot' }] },
  ],
  'unlink hardware': [library.unlinkHardware(link), { ...arrowWith(), projectHardware: [] }],
  'add a service entry': [
    service.saveServiceEntry({ id: 'fill', isNew: true, fields: fill }),
    { serviceEntries: [onShaft, onSpare, { id: 'fill', ...fill, createdAt: NOW }] },
  ],
  'delete a service entry': [
    service.deleteServiceEntry({ id: 'on shaft' }),
    { serviceEntries: [onSpare] },
  ],
  'save a setting': [
    workshop.saveSettings({ pressureUnit: 'mbar' }),
    { settings: [{ pressureUnit: 'mbar', segmentEntryUnit: 'ft' }] },
  ],
};

/** Each is [command, why it must be refused]. */
export const REFUSALS = {
  'an entry with another project’s segment': [
    service.saveServiceEntry({ id: 'on shaft', fields: { projectId: 'Twin' } }),
    'Its segment belongs to another project.',
  ],
  'deleting a tube in use': [
    library.deleteLibraryItem({ collection: 'tubes', id: 'Ruby' }),
    'It is used by “Arrow”.',
  ],
  'deleting a segment’s hardware': [
    library.deleteLibraryItem({ collection: 'hardware', id: 'Shell' }),
    'It is used by “Arrow”.',
  ],
  'deleting linked hardware': [
    library.deleteLibraryItem({ collection: 'hardware', id: 'Coil' }),
    'It is used by “Arrow”.',
  ],
  'editing a project that is gone': [
    projects.saveProject({ id: 'Gone', fields: { name: 'Gone', transformers } }),
    'This project no longer exists.',
  ],
};
