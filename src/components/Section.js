import { useState } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Button } from './Button';
import { Text } from './Text';
import { Inset, Spread, Stack, Wrap } from './layout';
import { color, space, touch } from './theme';

const Head = styled(Spread)`
  min-height: ${touch};
  align-content: center;
  margin-top: ${space('l')};
  padding: 0 ${space('xs')} 0 ${space('l')};
  border-bottom-width: 1px;
  border-color: ${color('border')};
`;

const Body = styled(Inset)`
  padding-top: ${space('m')};
`;

export function SectionHead({ title, children }) {
  return (
    <Head>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children && <Wrap $gap="xs">{children}</Wrap>}
    </Head>
  );
}

export const SectionText = ({ tone = 'muted', ...props }) => (
  <Body>
    <Text tone={tone} {...props} />
  </Body>
);

const FIRST_ROWS = 5;
const MORE_ROWS = 25;

/** A titled run of rows that shows the first few and offers the rest. */
export function Section({ title, action, items, renderItem, empty }) {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (items.length === 0 && !empty) return null;
  return (
    <View>
      <SectionHead title={title}>{action}</SectionHead>
      {items.length === 0 && <SectionText>{empty}</SectionText>}
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          kind="quiet"
          label={`Show more (${items.length - shown})`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </View>
  );
}

/** `facts` maps a label to its value; those without one are left out. */
export function Facts({ facts }) {
  return (
    <Stack>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Spread key={label} accessible>
            <Text variant="small" tone="muted">
              {label}
            </Text>
            <Text variant="label" figures>
              {value}
            </Text>
          </Spread>
        ))}
    </Stack>
  );
}
