import { shallowEqual, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { Swatch } from '../../components/Swatch';
import { swatchOf } from '../../redux/rules/trade/swatches';
import { PICKABLE } from './forms/pickable';

/** A record's { text, detail }, and `before` them a tube's swatch. */
export function useDescription(collection, record) {
  const [text, detail] = useSelector(
    (state) => (record ? PICKABLE[collection].selectDescription(state, record) : []),
    shallowEqual,
  );
  return { text, detail, before: record?.colorCode && <Swatch name={swatchOf(record)} /> };
}

export function RecordRow({ collection, record, ...row }) {
  const { text, detail, before } = useDescription(collection, record);
  return <ListRow title={text} details={[detail]} before={before} {...row} />;
}
