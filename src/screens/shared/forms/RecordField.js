import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { OpenerField } from '../../../components/fields/Field';
import { selectRecord, selectSettings } from '../../../redux/selectors/workshop';
import { PICKABLE } from './pickable';

/** Hands the picked id to the form that asked, named by `asker`, and returns to it. */
export function returnPick(navigation, asker, id) {
  const picked = { collection: asker.collection, id };
  navigation.dispatch({ ...CommonActions.setParams({ picked }), source: asker.routeKey });
  navigation.pop(asker.screensAbove);
}

/** A form's reference to a record of `collection`, chosen on the picker screen. */
export function RecordField({ collection, projectId, value, onChange, onChosen, ...field }) {
  const navigation = useNavigation();
  const { key, params } = useRoute();
  const record = useSelector((state) => selectRecord(state, collection, value || null));
  const settings = useSelector(selectSettings);
  const [text, detail] = record ? PICKABLE[collection].describe(record, settings) : [];

  function choose(id) {
    if (id === value) return;
    onChange(id);
    onChosen?.(id);
  }

  const picked = params?.picked;
  const takePick = useEffectEvent(() => picked?.collection === collection && choose(picked.id));
  useEffect(() => {
    takePick();
  }, [picked]);

  function open() {
    Keyboard.dismiss();
    const asker = { routeKey: key, collection, screensAbove: 1 };
    navigation.navigate('Picker', { asker, projectId, chosenId: value });
  }

  const { label, error, hint, ref } = field;
  return (
    <OpenerField
      {...{ label, error, hint, ref, text, detail }}
      icon="next"
      placeholder="None"
      onOpen={open}
      onClear={() => choose('')}
    />
  );
}
