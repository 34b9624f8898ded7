import { Text } from '../../../components/Text';
import { Inset, Stack, Wrap } from '../../../components/layout';
import { formatDay } from '../../../redux/rules/format/dates';
import { PowerPanel } from './PowerPanel';
import { projectChips } from '../../shared/ProjectRow';
import { CopiedNotice, RecheckNotice, RepeatOrigin } from './RepeatOrigin';
import { StatusActions } from './StatusActions';

/** The part of a project's screen above its segments. */
export function ProjectSummary({ detail, isJustCopied, onEdit }) {
  const { project, segments, links, origin } = detail;
  return (
    <>
      <Inset $gap="l">
        <Stack $gap="xs">
          <Text role="heading" variant="title">
            {project.name}
          </Text>
          {Boolean(project.clientLocation) && <Text tone="muted">{project.clientLocation}</Text>}
          <Wrap>
            {projectChips(project, true)}
            <Text variant="small" tone="muted" figures>
              {project.installDate
                ? `Installation ${formatDay(project.installDate)}`
                : 'No installation date'}
            </Text>
          </Wrap>
        </Stack>
        {isJustCopied && (
          <CopiedNotice {...{ project, segments, links }} onCheck={() => onEdit()} />
        )}
        <StatusActions project={project} />
        {origin?.recheckReason && <RecheckNotice reason={origin.recheckReason} onEdit={onEdit} />}
        <PowerPanel project={project} onEdit={onEdit} />
      </Inset>
      {origin && <RepeatOrigin {...origin} />}
    </>
  );
}
