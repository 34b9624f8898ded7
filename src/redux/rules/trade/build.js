import { hardwareOrder } from './order';
import { inLayoutOrder } from './segments';

/**
 * A project with its parts, read through a transaction's { get, where }: `segments` in layout
 * order, each with its `tube` and `hardware`, and `links`, each with its `hardware`.
 */
export const buildOf = ({ get, where }, project) => ({
  project,
  segments: inLayoutOrder(where('segments', 'projectId', project.id)).map((segment) => ({
    ...segment,
    tube: get('tubes', segment.tubeId),
    hardware: get('hardware', segment.hardwareId),
  })),
  links: where('projectHardware', 'projectId', project.id)
    .map((link) => ({ ...link, hardware: get('hardware', link.hardwareId) }))
    .sort((a, b) => hardwareOrder(a.hardware, b.hardware)),
});
