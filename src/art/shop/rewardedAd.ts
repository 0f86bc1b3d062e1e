import type { Art } from '../art';

/** A limestone screen with a play mark, and a drop of Ink at its corner. */
export const rewardedAd: Art = {
  viewBox: [0, 0, 120, 120],
  paths: [
    { d: 'M60 4a56 56 0 1 1 0 112A56 56 0 1 1 60 4', fill: '#7CCBE6', fillOpacity: 0.16 },
    {
      d: 'M28 31h58a13 13 0 0 1 13 13v32a13 13 0 0 1-13 13H28a13 13 0 0 1-13-13V44a13 13 0 0 1 13-13',
      fill: '#B8A67F',
    },
    {
      d: 'M28 27h58a13 13 0 0 1 13 13v32a13 13 0 0 1-13 13H28a13 13 0 0 1-13-13V40a13 13 0 0 1 13-13',
      fill: '#EBE0C6',
    },
    {
      d: 'M29 33h56a8 8 0 0 1 8 8v30a8 8 0 0 1-8 8H29a8 8 0 0 1-8-8V41a8 8 0 0 1 8-8',
      fill: '#1A6A8A',
    },
    {
      d: 'M21 71h5v-5h5v-5h8v5h5v5h5v8H29a8 8 0 0 1-8-8m41 8v-6h5v-5h5v-5h8v5h5v5h7.7a8 8 0 0 1-7.7 6Z',
      fill: '#12506A',
    },
    { d: 'M49 44v24l20-12Z', fill: '#FFFBF1', stroke: '#FFFBF1', strokeWidth: 4 },
    {
      d: 'M91 60c7 10 16 18 16 28a16 16 0 0 1-32 0c0-10 9-18 16-28',
      fill: '#7CCBE6',
      stroke: '#12506A',
      strokeWidth: 2.5,
    },
    { d: 'M82 88a9 9 0 0 0 7 9', fill: 'none', stroke: '#FFFBF1', strokeWidth: 3 },
    {
      d: 'm96 14 2 5 5 2-5 2-2 5-2-5-5-2 5-2ZM40 95l1.5 4 4 1.5-4 1.5-1.5 4-1.5-4-4-1.5 4-1.5Z',
      fill: '#7CCBE6',
    },
  ],
};
