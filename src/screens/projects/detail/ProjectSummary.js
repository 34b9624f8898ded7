import { useState } from 'react';
import { LinkButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Fill, Row, Stack } from '../../../components/layout';
import { joinParts, startOf } from '../../../redux/rules/format/text';
import { STATUSES } from '../../../redux/rules/records/vocabulary';
import { repeatLabel } from '../../../redux/rules/trade/family';
import { describeInstallation } from '../../../redux/rules/trade/status';

const FOLDED_CHARACTERS = 110;
const UNFOLDED_LINES = 3;
const TITLE_CHARACTERS = 34;

/** A longer name could be cut short in the screen's bar, so it stands on the page instead. */
export const fitsInBar = (name) => name.length <= TITLE_CHARACTERS;

function Notes({ notes }) {
  const [isOpen, setIsOpen] = useState(false);
  const isLong = notes.length > FOLDED_CHARACTERS || notes.split('\n').length > UNFOLDED_LINES;
  const toggle = (label, text) => (
    <LinkButton {...{ label, text }} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} />
  );
  return (
    <>
      <Row>
        <Fill>
          <Text variant="small" selectable>
            {isLong && !isOpen ? startOf(notes, FOLDED_CHARACTERS) : notes}
          </Text>
        </Fill>
        {isLong && !isOpen && toggle('More notes', 'More')}
      </Row>
      {isLong && isOpen && toggle('Fold notes')}
    </>
  );
}

export function ProjectSummary({ project, family }) {
  const { name, clientLocation, status, notes } = project;
  return (
    <Stack gap="xs">
      {!fitsInBar(name) && (
        <Text role="heading" variant="heading">
          {name}
        </Text>
      )}
      <Text variant="small" tone="muted">
        {joinParts(
          clientLocation,
          repeatLabel(family, project),
          STATUSES[status],
          describeInstallation(project),
        )}
      </Text>
      {Boolean(notes) && <Notes notes={notes} />}
    </Stack>
  );
}
