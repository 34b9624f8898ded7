import { View } from 'react-native';
import { ChoiceChip } from '../Chip';
import { Swatch } from '../Swatch';
import { BAR_TEXT_SCALE, Text } from '../Text';
import { Touchable } from '../Touchable';
import { Wrap } from '../layout';
import { themedStyles } from '../themedStyles';
import { Field } from './Field';

const useStyles = themedStyles(({ colors, radius, space, touch, roomScale }) => ({
  chips: { paddingHorizontal: space.l, paddingBottom: space.xs },
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.s,
    paddingHorizontal: space.s,
    paddingBottom: space.s,
  },
  units: {
    flexDirection: 'row',
    marginTop: roomScale > 1 ? 0 : -touch / 2,
    marginBottom: space.xs,
    marginLeft: 'auto',
    marginRight: space.xs,
  },
  square: {
    width: touch,
    height: touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
  },
  on: { backgroundColor: colors.accentSoft, borderWidth: 1, borderColor: colors.accent },
}));

// In each of these, `choices` maps a value to its words.

/** For a few choices that should all be in view. */
export function RadioField({ label, warning, hint, choices, value, onChange }) {
  return (
    <Field {...{ label, warning, hint }}>
      <Wrap role="radiogroup" aria-label={label} style={useStyles().chips}>
        {Object.entries(choices).map(([choice, text]) => (
          <ChoiceChip
            key={choice}
            role="radio"
            label={text}
            isOn={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </Wrap>
    </Field>
  );
}

function Squares({ label, choices, value, onChange, style, draw }) {
  const { square, on } = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {Object.entries(choices).map(([choice, text]) => (
        <Touchable
          key={choice}
          role="radio"
          aria-label={text}
          aria-checked={choice === value}
          style={[square, choice === value && on]}
          onPress={() => onChange(choice)}
        >
          {draw(choice, choice === value)}
        </Touchable>
      ))}
    </View>
  );
}

const drawUnit = (unit, isOn) => (
  <Text
    variant={isOn ? 'strong' : 'body'}
    tone={isOn ? 'accent' : 'muted'}
    maxScale={BAR_TEXT_SCALE}
  >
    {unit}
  </Text>
);

/** Stands `after` the number in a text field. */
export const UnitRadios = (props) => (
  <Squares style={useStyles().units} draw={drawUnit} {...props} />
);

const drawSwatch = (name) => <Swatch name={name} size="large" />;

export const SwatchField = ({ label, hint, choices, value, onChange }) => (
  <Field {...{ label, hint }}>
    <Squares
      style={useStyles().swatches}
      draw={drawSwatch}
      {...{ label, choices, value, onChange }}
    />
  </Field>
);
