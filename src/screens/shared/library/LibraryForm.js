import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useStore } from 'react-redux';
import { useFeedback } from '../../../components/Feedback';
import { COLLECTIONS } from '../../../redux/rules/records/collections';
import { changesBuild, namesOf } from '../../../redux/rules/trade/library';
import { selectProjectTitle } from '../../../redux/selectors/families';
import { selectProjectsUsing } from '../../../redux/selectors/library';
import { FormScreen } from '../forms/FormScreen';
import { returnPick } from '../forms/picking';

/** The form of a tube or hardware item, which asks before it changes a finished build. */
export function LibraryForm({ save, detailScreen, ...props }) {
  const navigation = useNavigation();
  const { forPicker } = useRoute().params ?? {};
  const store = useStore();
  const { ask, toast } = useFeedback();
  const { collection, record, id, isNew, newId } = props.form;
  const { noun } = COLLECTIONS[collection];
  const isSavedAsNew = useRef(false);

  async function chooseHowToSave(fields) {
    const finished =
      isNew || !changesBuild(record, fields)
        ? []
        : selectProjectsUsing(store.getState(), collection, id).filter(
            (project) => project.status !== 'active',
          );
    if (finished.length === 0) return 'inPlace';
    const names = namesOf(finished, (project) => selectProjectTitle(store.getState(), project));
    return ask({
      title: `Finished builds use this ${noun}`,
      message: `It is part of ${names}. Save as new leaves every project with the ${noun} as it was. Correct everywhere changes their records too.`,
      actions: [
        { label: 'Save as new', value: 'asNew', kind: 'primary' },
        { label: 'Correct everywhere', value: 'inPlace' },
      ],
    });
  }

  async function toCommand(fields) {
    const how = await chooseHowToSave(fields);
    if (!how) return null;
    isSavedAsNew.current = how === 'asNew';
    const target = isSavedAsNew.current ? { id: newId, isNew: true } : { id, isNew };
    return save({ ...target, fields });
  }

  function onSaved() {
    if (forPicker) return returnPick(navigation, id);
    if (!isSavedAsNew.current) return navigation.goBack();
    toast(`Saved as a new ${noun}`);
    return navigation.popTo(detailScreen, { id: newId });
  }

  return <FormScreen toCommand={toCommand} onSaved={onSaved} {...props} />;
}
