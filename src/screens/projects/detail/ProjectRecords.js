import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { LinkButton } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { SCALES } from '../../../components/theme';
import { formatDayOf } from '../../../redux/rules/format/dates';
import { joinParts } from '../../../redux/rules/format/text';
import { RecordRow } from '../../shared/RecordRow';
import { ServiceRow } from '../../shared/ServiceRow';
import { DeleteProjectButton } from './DeleteProjectButton';
import { FamilySection } from './FamilySection';
import { GlassSection } from './GlassSection';

const styles = StyleSheet.create({ dates: { paddingVertical: SCALES.space.l } });

function AddLink({ screen, projectId, ...words }) {
  const navigation = useNavigation();
  return <LinkButton {...words} onPress={() => navigation.navigate(screen, { projectId })} />;
}

function LinkRow({ projectId, hardwareId, hardware, quantity }) {
  const navigation = useNavigation();
  return (
    <RecordRow
      collection="hardware"
      record={hardware}
      end={<Text variant="figure">{`× ${quantity}`}</Text>}
      onPress={() => navigation.navigate('HardwareLink', { projectId, hardwareId })}
    />
  );
}

/** The part of a project's screen below its segments. */
export function ProjectRecords({ detail, onChange, onOpenKin }) {
  const { project, segments, links, entries } = detail;
  const { id: projectId, createdAt, updatedAt } = project;
  return (
    <>
      <GlassSection {...{ projectId, segments, onChange }} />
      <Section
        title="Hardware"
        action={
          <AddLink label="Link hardware" text="Link" screen="HardwareLink" projectId={projectId} />
        }
        items={links}
        renderItem={(link) => <LinkRow key={link.hardwareId} {...link} />}
        empty="No hardware linked."
      />
      <Section
        title="Service entries"
        action={
          <AddLink
            label="Add service entry"
            text="Add"
            screen="ServiceForm"
            projectId={projectId}
          />
        }
        items={entries}
        renderItem={(entry) => <ServiceRow key={entry.id} entry={entry} hidesProject />}
        empty="No service entries."
      />
      <FamilySection detail={detail} onOpen={onOpenKin} />
      <Text variant="small" tone="muted" centred style={styles.dates}>
        {joinParts(`Created ${formatDayOf(createdAt)}`, `Updated ${formatDayOf(updatedAt)}`)}
      </Text>
      <DeleteProjectButton id={projectId} />
    </>
  );
}
