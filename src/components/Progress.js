import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Scrim, Sheet } from './Dialog';
import { Text } from './Text';
import { Padded } from './layout';
import { color } from './theme';

const Track = styled.View`
  height: 6px;
  border-radius: 3px;
  background-color: ${color('sunken')};
`;

const Lit = styled(Track)`
  background-color: ${color('accent')};
`;

/** Covers the screen. It is not a Modal, so iOS can still present a picker or share sheet. */
export function Progress({ label, share }) {
  const percent = Math.floor(share * 100);
  return (
    <Scrim style={StyleSheet.absoluteFill} accessibilityViewIsModal>
      <Sheet>
        <Padded
          accessible
          role="progressbar"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Text variant="strong">{label}</Text>
          <Track>
            <Lit style={{ width: `${percent}%` }} />
          </Track>
        </Padded>
      </Sheet>
    </Scrim>
  );
}
