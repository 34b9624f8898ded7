import { FewRows, SectionHead } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Cell, Group, Stack } from '../../../components/layout';
import { projectTitle } from '../../../redux/rules/trade/family';
import { ProjectRow } from '../../shared/ProjectRow';

/** How a repeat differs from its source, and the family's other members. */
export function FamilySection({ detail: { project, family, source, differences }, onOpen }) {
  if (family.length === 1) return null;
  const [oldest, ...repeats] = family;
  const others = [oldest, ...repeats.reverse()].filter(({ id }) => id !== project.id);
  return (
    <>
      <SectionHead title={oldest.id === project.id ? 'Repeats' : 'Original and repeats'} />
      <Stack>
        {source && (
          <Group>
            <Cell>
              <Text variant="link">
                {`${differences.length > 0 ? 'Differs from' : 'Same build as'} ${projectTitle(family, source)}`}
              </Text>
              {differences.map((line, i) => (
                <Text key={i} variant="small">
                  {line}
                </Text>
              ))}
            </Cell>
          </Group>
        )}
        <FewRows
          items={others}
          renderItem={(kin) => (
            <ProjectRow key={kin.id} project={kin} showsStatus onOpen={onOpen} />
          )}
        />
      </Stack>
    </>
  );
}
