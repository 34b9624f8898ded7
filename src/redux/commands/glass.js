import { buildOf } from '../rules/trade/build';
import { numbersWithOtherGlass, withUnchecked } from '../rules/trade/maximum';
import { onTransformer, transformerNumberOf } from '../rules/trade/transformers';
import { existing, saveChecked } from './command';

/** Runs `change`, then marks each maximum in those projects whose glass it has changed. */
export function changingGlass(records, projectIds, change) {
  const buildNow = (id) => buildOf(records, existing(records, 'projects', id));
  const builds = Array.from(projectIds, buildNow);
  change();
  for (const before of builds) {
    const { project, segments } = buildNow(before.project.id);
    const numbers = numbersWithOtherGlass(before, segments);
    if (numbers.length > 0) records.save('projects', withUnchecked(project, numbers));
  }
}

export function putOnTransformer(records, segment, number) {
  if (number === transformerNumberOf(segment)) return;
  saveChecked(records, 'segments', onTransformer(segment, number));
}
