import { transformersOf } from '../trade/transformers';
import { choiceCodec, convertingCodec, numberCodec, textCodec } from './codecs';
import { formOn } from './forms';

const CODECS = {
  name: textCodec,
  clientLocation: textCodec,
  installDate: choiceCodec,
  notes: textCodec,
};

const TRANSFORMER_CODECS = {
  transformerKv: numberCodec('kV'),
  transformerMa: numberCodec('mA'),
  estimatedLoadMa: numberCodec('mA'),
  transformerMaxFt: convertingCodec('ft'),
};

/** `was` is a transformer's saved number, and `feeds` are those whose glass it will carry. */
const transformerForm = (transformer, was) =>
  formOn('transformer', transformer, TRANSFORMER_CODECS, { was, feeds: was ? [was] : [] });

export const NEW_TRANSFORMER = transformerForm({}, null);

/** As formOn, with a list of `transformers` among the inputs, the fields and the errors. */
export function projectForm(project, wantedCount) {
  const own = formOn('projects', project, CODECS);
  const saved = transformersOf(project).map((transformer, i) =>
    transformerForm(transformer, i + 1),
  );
  const readTransformer = (inputs) => (saved[inputs.was - 1] ?? NEW_TRANSFORMER).read(inputs);

  function read(inputs) {
    const { fields, errors } = own.read(inputs);
    fields.transformers = inputs.transformers.map((one, i) => {
      const result = readTransformer(one);
      if (Object.keys(result.errors).length > 0) (errors.transformers ??= [])[i] = result.errors;
      return { ...result.fields, was: one.was, feeds: one.feeds };
    });
    return { fields, errors };
  }

  const shown = wantedCount > saved.length ? [...saved, NEW_TRANSFORMER] : saved;
  return {
    inputs: { ...own.inputs, transformers: shown.map(({ inputs }) => inputs) },
    read,
    readTransformer,
  };
}
