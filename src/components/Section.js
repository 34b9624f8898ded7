import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LinkButton } from './Button';
import { Text } from './Text';
import { Cell, Group, Spread } from './layout';
import { SCALES } from './theme';

const styles = StyleSheet.create({
  head: { minHeight: SCALES.touch, alignContent: 'center', paddingHorizontal: SCALES.space.xs },
});

export function SectionHead({ title, tone = 'muted', children }) {
  return (
    <Spread style={styles.head}>
      <Text role="heading" aria-level={2} variant="link" tone={tone}>
        {title}
      </Text>
      {children}
    </Spread>
  );
}

export const SectionText = ({ children }) => (
  <Group>
    <Cell>
      <Text variant="small" tone="muted">
        {children}
      </Text>
    </Cell>
  </Group>
);

const MORE_ROWS = 25;

/** A group that shows its `first` few rows and offers the rest. */
export function FewRows({ items, renderItem, first = 5 }) {
  const [shown, setShown] = useState(first);
  return (
    <>
      <Group>{items.slice(0, shown).map(renderItem)}</Group>
      {items.length > shown && (
        <LinkButton
          label={`Show more (${items.length - shown})`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}

/** With no items it shows its `empty` text, or nothing at all. */
export function Section({ title, action, empty, ...rows }) {
  const isEmpty = rows.items.length === 0;
  if (isEmpty && !empty) return null;
  return (
    <>
      <SectionHead title={title}>{action}</SectionHead>
      {isEmpty ? <SectionText>{empty}</SectionText> : <FewRows {...rows} />}
    </>
  );
}

/** Cells for a Group. `facts` maps a label to its value; those without one are left out. */
export const Facts = ({ facts }) =>
  Object.entries(facts)
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Cell key={label} accessible>
        <Spread>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text variant="figure">{value}</Text>
        </Spread>
      </Cell>
    ));
