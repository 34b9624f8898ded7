import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow } from '../../../components/List';

/** A tube or hardware item in its list. It takes only text, so a save redraws just its own row. */
export const LibraryRow = memo(function LibraryRow({ id, title, detail, screen }) {
  const navigation = useNavigation();
  return (
    <ListRow title={title} details={[detail]} onPress={() => navigation.navigate(screen, { id })} />
  );
});
