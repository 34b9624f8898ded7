import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { AddButton, Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { SectionHead, SectionText } from '../../../components/Section';
import { Tabs } from '../../../components/Tabs';
import { SearchBox } from '../../../components/fields/TextField';
import { Inset } from '../../../components/layout';
import { STATUSES } from '../../../redux/rules/records/vocabulary';
import { formatCount } from '../../../redux/rules/format/numbers';
import { selectProjectList, selectStatusCount } from '../../../redux/selectors/projectList';
import { DrawerScreen } from '../../shared/frames';
import { ProjectRow } from '../../shared/ProjectRow';
import { useToday } from '../../../hooks/useToday';
import { ExportReminder } from './ExportReminder';

const EMPTY_MESSAGES = {
  active: 'Record a sign once, and repeat it years later with one tap.',
  installed: 'A project comes here when you mark it installed.',
  archived: 'Archive a project to put it away. It can still be found and repeated.',
};

const selectCounts = (state) =>
  Object.keys(STATUSES).map((status) => selectStatusCount(state, status));

function useTabs() {
  const counts = useSelector(selectCounts, shallowEqual);
  return Object.entries(STATUSES).map(([value, label], i) => ({
    value,
    label,
    count: formatCount(counts[i]),
  }));
}

function NoProjects({ tab, isSearch, onCreate }) {
  if (isSearch) {
    return (
      <EmptyState
        icon="search"
        title="No matches"
        message="No project in any tab has all those words in its name or location."
      />
    );
  }
  return (
    <EmptyState icon="sign" title={`No ${tab} jobs yet`} message={EMPTY_MESSAGES[tab]}>
      {tab === 'active' && <Button kind="primary" label="Create project" onPress={onCreate} />}
    </EmptyState>
  );
}

function ProjectFinder({ onCreate }) {
  const [tab, setTab] = useState('active');
  const [query, setQuery] = useState('');
  const today = useToday();
  const tabs = useTabs();
  const { projects, countInTab, isSearch } = useSelector((state) =>
    selectProjectList(state, tab, query),
  );

  function create() {
    // A search or another tab would hide the new project.
    setTab('active');
    setQuery('');
    onCreate();
  }

  const renderItem = ({ item, index }) => (
    <>
      {index === 0 && countInTab === 0 && <SectionText>No {tab} jobs match.</SectionText>}
      {index === countInTab && <SectionHead title="In other tabs" />}
      <ProjectRow project={item} showsStatus={index >= countInTab} />
    </>
  );

  return (
    <>
      <Inset>
        <SearchBox
          label="Search projects"
          placeholder="Name or location"
          value={query}
          onChange={setQuery}
        />
      </Inset>
      <Tabs tabs={tabs} value={tab} onChange={setTab} />
      <List
        restartOn={`${tab} ${query}`}
        ListHeaderComponent={<ExportReminder today={today} />}
        data={projects}
        renderItem={renderItem}
        ListEmptyComponent={<NoProjects tab={tab} isSearch={isSearch} onCreate={create} />}
      />
      <AddButton label="Add project" onPress={create} />
    </>
  );
}

export function ProjectListScreen({ navigation }) {
  return (
    <DrawerScreen title="Projects">
      <ProjectFinder onCreate={() => navigation.navigate('ProjectForm')} />
    </DrawerScreen>
  );
}
