import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { useExport } from '../../hooks/backup/useExport';
import { useReplace } from '../../hooks/backup/useReplace';
import { COPY_REASONS } from '../../redux/rules/backup/copies';
import { formatInstant } from '../../redux/rules/format/dates';
import { describeCounts } from '../../redux/rules/records/collections';
import { selectCopies } from '../../redux/selectors/workshop';

export function CopyList() {
  const { list } = useSelector(selectCopies);
  const { restore } = useReplace();
  const { share } = useExport();

  return list
    .filter((copy) => copy.isRestorable || copy.reason === 'readable')
    .map((copy) => {
      const [verb, contents, onPress] = copy.isRestorable
        ? ['Restore', describeCounts(copy.counts), () => restore([copy])]
        : ['Export', 'Readable data, for repair by hand', () => share(copy)];
      return (
        <ListRow
          key={copy.sequence}
          title={`${verb} ${formatInstant(copy.takenAt)}`}
          details={[COPY_REASONS[copy.reason], contents]}
          onPress={onPress}
        />
      );
    });
}
