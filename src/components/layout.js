import styled from 'styled-components/native';
import { color, radius, space } from './theme';

const gap = ({ theme, $gap = 's' }) => `${theme.space[$gap]}px`;

export const Fill = styled.View`
  flex: 1;
`;

export const Stack = styled.View`
  gap: ${gap};
`;

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${gap};
`;

export const Wrap = styled(Row)`
  flex-wrap: wrap;
`;

export const Spread = styled(Wrap)`
  justify-content: space-between;
`;

/** Children share a line as Columns, and stack when the line is too narrow for them. */
export const Columns = styled(Wrap)`
  align-items: flex-start;
`;

export const Column = styled.View`
  flex: 1 1 ${({ theme }) => 128 * theme.textScale}px;
`;

export const Padded = styled(Stack)`
  padding: ${space('l')};
`;

export const Inset = styled(Stack)`
  padding: 0 ${space('l')};
`;

export const Panel = styled(Padded)`
  background-color: ${color('surface')};
  border: 1px solid ${color('border')};
  border-radius: ${radius('l')};
`;
