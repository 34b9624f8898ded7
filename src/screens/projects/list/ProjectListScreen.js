import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { SectionText } from '../../../components/Section';
import { Tabs } from '../../../components/Tabs';
import { SearchBox } from '../../../components/fields/TextField';
import { Inset } from '../../../components/layout';
import { space } from '../../../components/theme';
import { useToday } from '../../../hooks/useToday';
import { formatCount } from '../../../redux/rules/format/numbers';
import { STATUSES, STATUS_NAMES } from '../../../redux/rules/records/vocabulary';
import { underDueHeadings } from '../../../redux/rules/trade/status';
import { selectProjectList, selectStatusCount } from '../../../redux/selectors/projectList';
import { ProjectRow, useOpenProject } from '../../shared/ProjectRow';
import { DrawerScreen } from '../../shared/frames';
import { ExportReminder } from './ExportReminder';

const EMPTY_MESSAGES = {
  active: 'Record a sign once, and repeat it years later with one tap.',
  installed: 'A project comes here when you mark it installed.',
  archived: 'Archive a project to put it away. It can still be found and repeated.',
};

const Gap = styled.View`
  height: ${space('l')};
`;

function StatusTabs({ query, ...props }) {
  const counts = useSelector(
    (state) => STATUS_NAMES.map((status) => selectStatusCount(state, status, query)),
    shallowEqual,
  );
  const tabs = STATUS_NAMES.map((value, i) => ({
    value,
    label: `${STATUSES[value]} ${formatCount(counts[i])}`,
  }));
  return <Tabs tabs={tabs} {...props} />;
}

function NoProjects({ tab, isSearch, onCreate }) {
  return isSearch ? (
    <EmptyState
      icon="search"
      title="No matches"
      message="No project in any tab has all those words in its name, location or notes."
    />
  ) : (
    <EmptyState icon="sign" title={`No ${tab} jobs yet`} message={EMPTY_MESSAGES[tab]}>
      {tab === 'active' && <Button kind="primary" label="Create project" onPress={onCreate} />}
    </EmptyState>
  );
}

function withHeadings({ inTab, elsewhere }, tab, today) {
  if (elsewhere?.length) return [...inTab, { heading: 'In other tabs' }, ...elsewhere];
  return tab === 'active' && !elsewhere ? underDueHeadings(inTab, today) : inTab;
}

function Projects({ tab, query, onCreate }) {
  const today = useToday();
  const openProject = useOpenProject();
  const found = useSelector((state) => selectProjectList(state, tab, query));
  const items = withHeadings(found, tab, today);
  const isOnlyElsewhere = found.inTab.length === 0 && items.length > 0;
  return (
    <List
      restartOn={`${tab} ${query}`}
      data={items}
      renderRow={(project, style) => (
        <ProjectRow
          {...{ project, style, today, query }}
          showsStatus={project.status !== tab}
          onOpen={openProject}
        />
      )}
      header={
        <>
          <ExportReminder today={today} />
          {(isOnlyElsewhere || !items[0]?.heading) && <Gap />}
          {isOnlyElsewhere && <SectionText>No {tab} jobs match.</SectionText>}
        </>
      }
      empty={<NoProjects tab={tab} isSearch={Boolean(found.elsewhere)} onCreate={onCreate} />}
    />
  );
}

export function ProjectListScreen({ navigation }) {
  const [tab, setTab] = useState('active');
  const [query, setQuery] = useState('');

  function create() {
    // A search or another tab would hide the new project.
    setTab('active');
    setQuery('');
    navigation.navigate('ProjectForm');
  }

  return (
    <DrawerScreen title="Projects" addLabel="Add project" onAdd={create}>
      <Inset gap="xs">
        <SearchBox
          label="Search projects"
          placeholder="Name, location or notes"
          value={query}
          onChange={setQuery}
        />
        <StatusTabs query={query} value={tab} onChange={setTab} />
      </Inset>
      <Projects tab={tab} query={query} onCreate={create} />
    </DrawerScreen>
  );
}
