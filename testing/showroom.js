import { aHardwareItem, aProject, aSegment, aTube, anEntry, recordsOf } from './records';

// A small invented workshop with one of everything, for tests and pictures.

const rating = (transformerKv, transformerMa, transformerMaxFt, estimatedLoadMa) => ({
  transformerKv,
  transformerMa,
  transformerMaxFt,
  estimatedLoadMa,
});

/** Each part is [label, feet, tube, transformer], in a section of its own. */
export const glassFor = (projectId, ...parts) =>
  parts.map(([label, lengthFt, tubeId, transformerNumber], position) =>
    aSegment(projectId, label, {
      position,
      sectionNumber: position + 1,
      lengthFt,
      tubeId,
      transformerNumber,
    }),
  );

export const ROSA = 'Rosa Café window';

export const SHOWROOM = recordsOf({
  projects: [
    aProject(ROSA, {
      clientLocation: '8 Elm Street',
      installDate: '2027-01-07',
      notes: 'Pattern on roll 22. Block-out on the returns.',
      ...rating(9, 30, 26, 24),
      extraTransformers: [rating(12, 30, 42, 25)],
    }),
    aProject('Ramen window piece', {
      clientLocation: '598 Canal Row',
      installDate: '2026-12-29',
      ...rating(15, 60, 58, 28),
    }),
    aProject('Bäckerei arrow', {
      clientLocation: '203 Rue Émile',
      installDate: '2027-01-06',
      ...rating(6, 30, null, 25),
    }),
    aProject('Motel blade', {
      clientLocation: '735 5th Ave',
      installDate: '2025-03-05',
      status: 'installed',
      ...rating(9, 30, 26, 24),
    }),
    aProject('Motel blade (repeat)', {
      clientLocation: '560 Canal St',
      installDate: '2027-02-05',
      sourceProjectId: 'Motel blade',
      ...rating(9, 30, 26, 24),
    }),
    aProject('Cinema script', { clientLocation: '475 Mill Rd', ...rating(15, 30, 140, 35) }),
  ],
  segments: [
    ...glassFor(
      ROSA,
      ['Rosa', 16, 'Ruby Red'],
      ['Café', 15, 'Ruby Red'],
      ['Border top', 10, 'Blue', 2],
      ['Border bottom', 10, 'Blue', 2],
    ),
    ...glassFor('Ramen window piece', ['Bowl', 9, 'Hot Pink'], ['Steam', 5.5, '6500K White']),
    ...glassFor('Bäckerei arrow', ['Arrow', 7, 'Noviol Gold']),
    ...['Motel blade', 'Motel blade (repeat)'].flatMap((id) =>
      glassFor(id, ['MOTEL', 14, 'Ruby Red'], ['Star', 4, 'Ruby Red']),
    ),
    ...glassFor(
      'Cinema script',
      ...Array.from({ length: 60 }, (unused, i) => [
        `Ray ${i + 1}`,
        1.25,
        i % 3 ? 'Noviol Gold' : '6500K White',
      ]),
    ),
  ],
  tubes: [
    aTube('Ruby Red', { productCode: 'R-12', pressureTorr: 11 }),
    ...['Blue', 'Hot Pink', 'Noviol Gold', '6500K White'].map((colour) =>
      aTube(colour, { manufacturer: 'Lumitube', gas: 'argon_mercury', pressureTorr: 10 }),
    ),
  ],
  hardware: [
    aHardwareItem('Core and coil', { ratingValue: 9, ratingUnit: 'kV', currentMa: 30 }),
    aHardwareItem('15 mm electrode', { type: 'electrode', ratingValue: 60, ratingUnit: 'mA' }),
    aHardwareItem('Thin cable', { type: 'gto_cable', ratingValue: 5, ratingUnit: 'kV' }),
  ],
  projectHardware: [
    { projectId: ROSA, hardwareId: 'Core and coil', quantity: 1 },
    { projectId: ROSA, hardwareId: '15 mm electrode', quantity: 8 },
  ],
  serviceEntries: [
    anEntry('leak', {
      projectId: ROSA,
      segmentId: `${ROSA}/Café`,
      gaugeReading: 40,
      gaugeUnit: 'micron',
      leakDetected: true,
      leakLocation: 'Weld at the electrode',
    }),
    anEntry('visit', {
      projectId: 'Motel blade',
      type: 'other',
      measuredMa: 23.5,
      notes: 'Site visit. Star flickers in the cold; reseated the boot.',
    }),
  ],
});
