import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { List } from '../../../components/List';
import { SectionHead, SectionText } from '../../../components/Section';
import { SegmentRow } from './SegmentRow';

/** A sign may have hundreds of segments, so the screen's other parts sit in their list. */
export function SegmentList({ project, segments, above, below }) {
  const navigation = useNavigation();
  const open = (screen) => () => navigation.navigate(screen, { projectId: project.id });

  const header = (
    <>
      {above}
      <SectionHead title="Segments">
        {segments.length > 1 && <Button kind="quiet" label="Reorder" onPress={open('Reorder')} />}
        <Button
          kind="quiet"
          icon="add"
          label="Add segment"
          text="Add"
          onPress={open('SegmentForm')}
        />
      </SectionHead>
    </>
  );

  return (
    <List
      data={segments}
      renderItem={({ item }) => <SegmentRow segment={item} project={project} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<SectionText>No segments. Add one for each piece of glass.</SectionText>}
      ListFooterComponent={below}
    />
  );
}
