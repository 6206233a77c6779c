import { array, number, object, string, tuple, type InferType } from 'yup';

const span = tuple([number().required(), number().required()])
  .required()
  .test('order', '${path} ends before it starts', ([from, to]) => from <= to);

const label = object({
  file: string().required(),
  pose: string().required(),
  side: string().oneOf(['left', 'right']).nullable(),
});

export const clipLabel = label.shape({
  in: array(span).default([]),
  out: array(span).default([]),
  faults: array(object({ span, fault: string().required() })).default([]),
});

/** A `fault` of null is good form. */
export const traceLabel = label.shape({ fault: string().nullable().defined() });

export type Span = [fromSec: number, toSec: number];
export type Label = InferType<typeof label>;
export type ClipLabel = InferType<typeof clipLabel>;
export type TraceLabel = InferType<typeof traceLabel>;
