import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Padded } from '../../components/layout';

/** What went wrong, above the ways on. */
export const TroubleScreen = ({ title, message, children }) => (
  <Screen>
    <Scroll>
      <EmptyState icon="warning" {...{ title, message }} />
      <Padded gap="m">{children}</Padded>
    </Scroll>
  </Screen>
);
