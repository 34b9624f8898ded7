import { useState } from 'react';
import { ThemeProvider } from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Bar, Dial } from '../../../components/Gauge';
import { Facts } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Panel, Spread, Stack } from '../../../components/layout';
import { darkTheme } from '../../../components/theme';
import { formatAmount } from '../../../redux/rules/format/numbers';
import { footageOf, formatRating, loadOf } from '../../../redux/rules/trade/power';
import { formatFeet } from '../../../redux/rules/format/units';

const HELP =
  'Headroom compares your estimated load with the nameplate mA, which is the transformer’s short-circuit current. Footage is what overloads a neon transformer: the glass, plus 1 ft for each electrode pair, against the maximum on the maker’s chart. Neither replaces a test of the finished sign.';

function Load({ project, onEdit }) {
  const load = loadOf(project);
  if (!load) {
    const [field, label] =
      project.transformerMa == null
        ? [
            project.transformerKv == null ? 'transformerKv' : 'transformerMa',
            'Add transformer rating',
          ]
        : ['estimatedLoadMa', 'Add estimated load'];
    return <Button icon="add" label={label} onPress={() => onEdit(field)} />;
  }
  return (
    <Spread accessible role="img" aria-label={load.summary}>
      <Stack $gap="xs">
        <Text variant="figure" figures>
          {load.figures}
        </Text>
        <Text variant="label" tone={load.isOverloaded ? 'warning' : 'muted'} figures>
          {load.verdict}
        </Text>
      </Stack>
      <Dial share={load.share} tone={load.isOverloaded ? 'warning' : 'accent'} />
    </Spread>
  );
}

function Footage({ project, onEdit }) {
  const footage = footageOf(project);
  if (!footage) return null;
  const hasMaximum = footage.share !== undefined;
  return (
    <Stack>
      <Spread accessible>
        <Text variant="small" tone="muted">
          Footage
        </Text>
        <Text variant="strong" tone={footage.isOver ? 'warning' : 'text'} figures>
          {footage.figures}
        </Text>
      </Spread>
      {hasMaximum && <Bar share={footage.share} tone={footage.isOver ? 'warning' : 'accent'} />}
      <Text variant="small" tone="muted">
        {footage.sum}
      </Text>
      {!hasMaximum && (
        <Button icon="add" label="Add maximum footage" onPress={() => onEdit('transformerMaxFt')} />
      )}
    </Stack>
  );
}

/** Dark in both themes, so that the gauge glows. `onEdit(field)` opens the form on a field. */
export function PowerPanel({ project, onEdit }) {
  const [showsHelp, setShowsHelp] = useState(false);
  const { estimatedLoadMa, transformerMaxFt, sectionCount } = project;
  return (
    <ThemeProvider theme={darkTheme}>
      <Panel $gap="l">
        <Load project={project} onEdit={onEdit} />
        <Facts
          facts={{
            Transformer: formatRating(project),
            'Estimated load': estimatedLoadMa && formatAmount(estimatedLoadMa, 'mA'),
            'Maximum footage': !sectionCount && transformerMaxFt && formatFeet(transformerMaxFt),
            'Total tube length': formatFeet(project.totalLengthFt),
            Sections: String(sectionCount),
          }}
        />
        <Footage project={project} onEdit={onEdit} />
        {showsHelp && <Text variant="small">{HELP}</Text>}
        <Button
          kind="quiet"
          label="About these figures"
          aria-expanded={showsHelp}
          onPress={() => setShowsHelp(!showsHelp)}
        />
      </Panel>
    </ThemeProvider>
  );
}
