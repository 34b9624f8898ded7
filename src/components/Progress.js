import { StyleSheet } from 'react-native';
import { Scrim, Sheet } from './Dialog';
import { Bar } from './Gauge';
import { Text } from './Text';
import { Padded } from './layout';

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
          <Bar share={share} />
        </Padded>
      </Sheet>
    </Scrim>
  );
}
