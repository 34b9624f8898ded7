import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/Feedback';
import { Scroll } from '../../components/Scroll';
import { BAR_TEXT_SCALE, Text } from '../../components/Text';
import { CheckField } from '../../components/fields/CheckField';
import { Cell, Group, Page, Spread, Stack } from '../../components/layout';
import { shareText } from '../../hooks/shareText';
import { buildSheetOf, buildSheetText } from '../../redux/rules/trade/buildSheet';
import { selectProjectTitle } from '../../redux/selectors/families';
import { selectBuild } from '../../redux/selectors/projectDetail';
import { selectSettings } from '../../redux/selectors/workshop';
import { DeletedScreen, PushedScreen } from '../shared/frames';

const TYPES = {
  heading: { variant: 'title', role: 'heading', 'aria-level': 2 },
  section: { variant: 'strong', tone: 'accent' },
  warning: { variant: 'heading', tone: 'warning' },
};

const Line = ({ kind, text, figure, details }) => (
  <Stack gap={null}>
    <Spread>
      <Text variant="large" {...TYPES[kind]}>
        {text}
      </Text>
      {figure && (
        <Text variant="large" figures>
          {figure}
        </Text>
      )}
    </Spread>
    {details.length > 0 && <Text tone="muted">{details.join('\n')}</Text>}
  </Stack>
);

export function BuildSheetScreen({ route }) {
  const { toast, showFailure, clearFailure } = useFeedback();
  const [includesNotes, setIncludesNotes] = useState(false);
  const build = useSelector((state) => selectBuild(state, route.params.projectId));
  const title = useSelector((state) => build && selectProjectTitle(state, build.project));
  const settings = useSelector(selectSettings);
  if (!build) return <DeletedScreen title="Build sheet" />;

  const blocks = buildSheetOf(build, { title, settings, includesNotes });
  const share = () =>
    shareText(title, buildSheetText(blocks)).then(
      (outcome) => (outcome ? toast(outcome) : clearFailure()),
      (error) => {
        console.error('Could not share the build sheet', error);
        showFailure('Could not share the build sheet.');
      },
    );

  return (
    <PushedScreen
      title="Build sheet"
      footer={<Button kind="primary" label="Share" maxScale={BAR_TEXT_SCALE} onPress={share} />}
    >
      <Scroll>
        <Page gap="m">
          <Group>
            <CheckField label="Include notes" value={includesNotes} onChange={setIncludesNotes} />
          </Group>
          {blocks.map(([heading, ...lines], block) => (
            <Group key={block}>
              <Cell>
                <Line {...heading} kind="heading" />
              </Cell>
              {lines.length > 0 && (
                <Cell>
                  <Stack>
                    {lines.map((line, i) => (
                      <Line key={i} {...line} />
                    ))}
                  </Stack>
                </Cell>
              )}
            </Group>
          ))}
        </Page>
      </Scroll>
    </PushedScreen>
  );
}
