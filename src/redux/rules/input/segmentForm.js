import { sectionMatesOf } from '../trade/segments';
import { onTransformer, transformerNumberOf } from '../trade/transformers';
import { choiceCodec, convertingCodec, numberCodec, textCodec } from './codecs';
import { formOn } from './forms';

const CODECS = {
  label: textCodec,
  lengthFt: convertingCodec('ft', ({ unit }) => unit),
  tubeId: choiceCodec,
  hardwareId: choiceCodec,
  sectionNumber: numberCodec(),
  notes: textCodec,
};

/**
 * As formOn. Joining a section takes its transformer, unless the `feed` input, which is
 * { number, sectionNumber }, was chosen for that very section.
 */
export function segmentForm(segment, layout, unit) {
  const own = transformerNumberOf(segment);
  const form = formOn('segments', segment, CODECS, {
    unit,
    feed: { number: own, sectionNumber: null },
  });

  function read(inputs) {
    const { fields, errors } = form.read(inputs);
    const { feed = form.inputs.feed } = inputs;
    const [mate] = sectionMatesOf({ ...fields, id: segment.id }, layout);
    const isJoining = mate && feed.sectionNumber !== fields.sectionNumber;
    const number = isJoining ? transformerNumberOf(mate) : feed.number;
    const isSimple = number === 1 && own === 1;
    return { fields: isSimple ? fields : onTransformer(fields, number), errors };
  }

  return { ...form, read };
}
