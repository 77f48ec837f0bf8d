import { calculateResult } from '../../calculation';
import { compareResults } from '../resultComparison';

it.each([
  ['standing', 120, 121, { value: 'Higher', caption: '0.504 s flight', isBetter: true }],
  ['standing', 120, 119, { value: 'Lower', caption: '0.496 s flight', isBetter: false }],
  ['standing', 120, 120, { value: 'The same', caption: '0.500 s flight', isBetter: false }],
  ['sprint10', 480, 456, { value: '1.90 s', isBetter: true }],
  ['sprint10', 480, 479, { value: '2.00 s', isBetter: false }],
])(
  'describes a %s of %i saved and %i pending frames',
  (metric, savedFrameEnd, frameEnd, expectedSummary) => {
    const input = { metric, fps: 240, frameStart: 0, frameEnd: savedFrameEnd };
    const saved = { ...input, ...calculateResult(input, null) };

    expect(compareResults(saved, { ...input, frameEnd }).pending).toEqual(expectedSummary);
  },
);
