import type { Art } from './art';

/** Objects drawn on boards. Some have fixed colours and ignore `color`. */
export const boardPieces = {
  altar: {
    paths: [
      {
        d: 'M5 21C5 9 43 9 43 21S5 33 5 21m7 0c0 6 24 6 24 0s-24-6-24 0m7 0c0-2.8 10-2.8 10 0s-10 2.8-10 0',
        fillRule: 'evenodd',
      },
      {
        d: 'M5 25.5c6 9 32 9 38 0V31c0 3-2 5-5 6.3V41h-6v-2q-8 1.5-16 0v2h-6v-3.7C7 36 5 34 5 31Z',
        fillOpacity: 0.72,
        fillRule: 'evenodd',
      },
    ],
  },
  cacaoPod: {
    paths: [
      { d: 'M37 10c7 11-3 30-30 33C6 20 23 4 37 10', fill: '#b9692f', fillRule: 'evenodd' },
      { d: 'M37 10c7 11-3 30-30 33 15-7 27-19 30-33', fill: '#8f4a22', fillRule: 'evenodd' },
      {
        d: 'M36 11C23 14 12 27 8 42m28.5-31C29 20 19 32 8 42',
        fill: 'none',
        stroke: '#6b3518',
        strokeWidth: 1.3,
      },
      { d: 'M37 10q2-4 6-5', fill: 'none', stroke: '#4c3a22', strokeWidth: 2.6 },
    ],
  },
  cacaoSack: {
    paths: [
      {
        d: 'm18 9-4.5-6.5Q19 4 21 2q3 2 6 0 2 2 7.5.5L30 9Z',
        fill: '#c9b183',
        fillRule: 'evenodd',
      },
      {
        d: 'M18 8h12c11 2 16 10 16 24 0 11-4 14-11 14H13C6 46 2 43 2 32 2 18 7 10 18 8',
        fill: '#b39f73',
        fillRule: 'evenodd',
      },
      {
        d: 'M18 8h12c11 2 16 9 16 22 0 11-4 14-11 14H13C6 44 2 41 2 30 2 17 7 10 18 8',
        fill: '#fffbf1',
        fillRule: 'evenodd',
      },
      { d: 'M17.5 8.2h13', fill: 'none', stroke: '#8f4a22', strokeWidth: 2.2 },
    ],
  },
  city: {
    paths: [
      {
        d: 'm0 48 1.5-10.5H4l1.3-10h2.2L9 16h30l1.5 11.5h2.2l1.3 10h2.5L48 48Z',
        fill: '#fffbf1',
        fillRule: 'evenodd',
      },
      {
        d: 'm0 48 1.5-10.5H4l1.3-10h2.2L9 16h2.5l-2 32Zm48 0-1.5-10.5H44l-1.3-10h-2.2L39 16h-2.5l2 32Z',
        fill: '#dacba8',
        fillRule: 'evenodd',
      },
      {
        d: 'M2 37.9h7.5m-3.8-10h4.5m35.8 10h-7.5m3.8-10h-4.5',
        fill: 'none',
        stroke: '#9c8a62',
        strokeWidth: 0.9,
      },
      {
        d: 'M15 16v-6h-1.5l2-4H19l1-6h8l1 6h3.5l2 4H33v6h-6.5v-5.5h-5V16Zm8-14h2v2.5h-2Z',
        fill: '#d98a62',
        fillRule: 'evenodd',
      },
      { d: 'M21.5 16v-5.5h5V16Z', fill: '#2a2118', fillRule: 'evenodd' },
    ],
  },
  counterBar: {
    paths: [
      {
        d: 'M8 18h32a4.5 4.5 0 0 1 4.5 4.5v3A4.5 4.5 0 0 1 40 30H8a4.5 4.5 0 0 1-4.5-4.5v-3A4.5 4.5 0 0 1 8 18',
        fillRule: 'evenodd',
      },
      { d: 'M8.5 21.5H22m4 0h3', fill: 'none', stroke: '#ebe0c6', strokeWidth: 1.5 },
    ],
  },
  counterDot: {
    paths: [
      { d: 'M14 24a10 10 0 1 0 20 0 10 10 0 1 0-20 0', fillRule: 'evenodd' },
      { d: 'M18.5 22a6 6 0 0 1 4-3.7', fill: 'none', stroke: '#ebe0c6', strokeWidth: 1.5 },
    ],
  },
  fish: {
    paths: [
      {
        d: 'M3 24c7-10 21-11 31-2.5L45 15q-4 9 0 18l-11-6.5C24 35 10 34 3 24m6.8-1.5a1.7 1.7 0 1 0 3.4 0 1.7 1.7 0 1 0-3.4 0',
        fillRule: 'evenodd',
      },
    ],
  },
  footprint: {
    paths: [
      {
        d: 'M20 14c6-2 12 1 11.5 8-.5 6-3 9-3 16 0 8-9.5 8-9.5.5C19 34 22 31 21 27s-5.5-10-1-13m-3.7-6a3.2 3.2 0 1 0 6.4 0 3.2 3.2 0 1 0-6.4 0m6.8-.5a2.2 2.2 0 1 0 4.4 0 2.2 2.2 0 1 0-4.4 0m4.8 1.7a1.9 1.9 0 1 0 3.8 0 1.9 1.9 0 1 0-3.8 0m3.7 3.2a1.6 1.6 0 1 0 3.2 0 1.6 1.6 0 1 0-3.2 0',
        fillRule: 'evenodd',
      },
    ],
  },
  maize: {
    paths: [
      {
        d: 'M24 2c6 0 8 10 8 19s-3 17-8 17-8-8-8-17 2-19 8-19',
        fill: '#d9b25a',
        fillRule: 'evenodd',
      },
      {
        d: 'M21.5 4q-2 16 0 32m5-32q2 16 0 32m-8-26h11M17 15h14m-14.5 5h15M17 25h14',
        fill: 'none',
        stroke: '#9a7228',
        strokeWidth: 1,
      },
      { d: 'M24 46C12 44 13 28 5 19c12 1 20 13 19 27', fill: '#4f8060', fillRule: 'evenodd' },
      { d: 'M23 46c-1-13 7-25 20-28-7 10-6 26-20 28', fill: '#35674d', fillRule: 'evenodd' },
    ],
  },
  moon29: {
    paths: [
      { d: 'M6 24a18 18 0 1 0 36 0 18 18 0 1 0-36 0', fill: 'none', strokeWidth: 2.6 },
      { d: 'M24 6a18 18 0 1 0 15.6 27A15.5 15.5 0 0 1 24 6', fillRule: 'evenodd' },
    ],
  },
  moon30: {
    paths: [
      {
        d: 'M4.7 24a19.3 19.3 0 1 0 38.6 0 19.3 19.3 0 1 0-38.6 0m8.3-7c2-5 8-7 11-5s-1 5-2 8-2 6-6 5-4-5-3-8m14.6 13a3.4 3.4 0 1 0 6.8 0 3.4 3.4 0 1 0-6.8 0m2.6-11a1.8 1.8 0 1 0 3.6 0 1.8 1.8 0 1 0-3.6 0',
        fillRule: 'evenodd',
      },
      { d: 'M6 24a18 18 0 1 0 36 0 18 18 0 1 0-36 0', fillOpacity: 0.5, fillRule: 'evenodd' },
    ],
  },
  shell: {
    paths: [
      { d: 'M3 25c6-14 36-14 42 0-6 13-36 13-42 0', fill: 'none', strokeWidth: 3 },
      {
        d: 'M4 25c12 4 28 4 40 0m-27-8.5q-2 4-1 7.5m8-8.5v9m7-8q2 4 1 7.5',
        fill: 'none',
        strokeWidth: 2.4,
      },
    ],
  },
  stela: {
    paths: [
      {
        d: 'm12 43 1.5-16 1.5-2-1.2-2.5L15 9c.5-5 4-7.5 9-7.5h3l1.5 3 2.5-1C32.5 5 33 7 33.2 9L36 43Zm6.4-30.6a1.5 1.5 0 1 0 3 0 1.5 1.5 0 1 0-3 0m4.1 0a1.5 1.5 0 1 0 3 0 1.5 1.5 0 1 0-3 0m4.1 0a1.5 1.5 0 1 0 3 0 1.5 1.5 0 1 0-3 0m-8.1 3.4h11v2.6h-11Zm0 4.2h11v2.6h-11Zm3 6h5q4 0 4 4v4.5q0 4-4 4h-5q-4 0-4-4V30q0-4 4-4M20 29.5h8v2.4h-2.7v4h-2.6v-4H20Z',
        fillRule: 'evenodd',
      },
      { d: 'm5 47 3-4.5 3 1.5h26l4-2 2 5Z', fillOpacity: 0.72, fillRule: 'evenodd' },
    ],
  },
  temple1: {
    paths: [
      {
        d: 'M13.5 42.4h6.1V47h-7.4Zm4-1V36h-1.2l1.7-3.2h2.4l.6-4h6l.6 4H30l1.7 3.2h-1.2v5.4H26v-4.6h-4v4.6Zm5.7-11.2h1.6v2h-1.6ZM34.5 42.4h-6.1V47h7.4Z',
        fillRule: 'evenodd',
      },
      { d: 'M20.6 42.4h6.8v1.8h-6.8Zm0 2.8h6.8V47h-6.8Z', fillOpacity: 0.62, fillRule: 'evenodd' },
    ],
  },
  temple2: {
    paths: [
      {
        d: 'M13.5 36.8h6.1v4.6h-7.4Zm-2.3 5.6h8.4V47H9.9Zm6.3-6.6v-5.4h-1.2l1.7-3.2h2.4l.6-4h6l.6 4H30l1.7 3.2h-1.2v5.4H26v-4.6h-4v4.6Zm5.7-11.2h1.6v2h-1.6ZM34.5 36.8h-6.1v4.6h7.4Zm2.3 5.6h-8.4V47h9.7Z',
        fillRule: 'evenodd',
      },
      {
        d: 'M20.6 36.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8V47h-6.8Z',
        fillOpacity: 0.62,
        fillRule: 'evenodd',
      },
    ],
  },
  temple3: {
    paths: [
      {
        d: 'M13.5 31.2h6.1v4.6h-7.4Zm-2.3 5.6h8.4v4.6H9.9Zm-2.3 5.6h10.7V47h-12Zm8.6-12.2v-5.4h-1.2l1.7-3.2h2.4l.6-4h6l.6 4H30l1.7 3.2h-1.2v5.4H26v-4.6h-4v4.6ZM23.2 19h1.6v2h-1.6ZM34.5 31.2h-6.1v4.6h7.4Zm2.3 5.6h-8.4v4.6h9.7Zm2.3 5.6H28.4V47h12Z',
        fillRule: 'evenodd',
      },
      {
        d: 'M20.6 31.2h6.8V33h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8V47h-6.8Z',
        fillOpacity: 0.62,
        fillRule: 'evenodd',
      },
    ],
  },
  temple4: {
    paths: [
      {
        d: 'M13.5 25.6h6.1v4.6h-7.4Zm-2.3 5.6h8.4v4.6H9.9Zm-2.3 5.6h10.7v4.6h-12Zm-2.3 5.6h13V47H5.3Zm10.9-17.8v-5.4h-1.2L18 16h2.4l.6-4h6l.6 4H30l1.7 3.2h-1.2v5.4H26V20h-4v4.6Zm5.7-11.2h1.6v2h-1.6ZM34.5 25.6h-6.1v4.6h7.4Zm2.3 5.6h-8.4v4.6h9.7Zm2.3 5.6H28.4v4.6h12Zm2.3 5.6h-13V47h14.3Z',
        fillRule: 'evenodd',
      },
      {
        d: 'M20.6 25.6h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8V33h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8V47h-6.8Z',
        fillOpacity: 0.62,
        fillRule: 'evenodd',
      },
    ],
  },
  temple5: {
    paths: [
      {
        d: 'M13.5 20h6.1v4.6h-7.4Zm-2.3 5.6h8.4v4.6H9.9Zm-2.3 5.6h10.7v4.6h-12Zm-2.3 5.6h13v4.6H5.3Zm-2.3 5.6h15.3V47H3ZM17.5 19v-5.4h-1.2l1.7-3.2h2.4l.6-4h6l.6 4H30l1.7 3.2h-1.2V19H26v-4.6h-4V19Zm5.7-11.2h1.6v2h-1.6ZM34.5 20h-6.1v4.6h7.4Zm2.3 5.6h-8.4v4.6h9.7Zm2.3 5.6H28.4v4.6h12Zm2.3 5.6h-13v4.6h14.3Zm2.3 5.6H28.4V47H45Z',
        fillRule: 'evenodd',
      },
      {
        d: 'M20.6 20h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8V33h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8V47h-6.8Z',
        fillOpacity: 0.62,
        fillRule: 'evenodd',
      },
    ],
  },
  temple6: {
    paths: [
      {
        d: 'M13.5 14.4h6.1V19h-7.4ZM11.2 20h8.4v4.6H9.9Zm-2.3 5.6h10.7v4.6h-12Zm-2.3 5.6h13v4.6H5.3Zm-2.3 5.6h15.3v4.6H3ZM2 42.4h17.6V47H.7Zm15.5-29V8h-1.2L18 4.8h2.4l.6-4h6l.6 4H30L31.7 8h-1.2v5.4H26V8.8h-4v4.6Zm5.7-11.2h1.6v2h-1.6ZM34.5 14.4h-6.1V19h7.4Zm2.3 5.6h-8.4v4.6h9.7Zm2.3 5.6H28.4v4.6h12Zm2.3 5.6h-13v4.6h14.3Zm2.3 5.6H28.4v4.6H45Zm2.3 5.6H28.4V47h18.9Z',
        fillRule: 'evenodd',
      },
      {
        d: 'M20.6 14.4h6.8v1.8h-6.8Zm0 2.8h6.8V19h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8V33h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8v1.8h-6.8Zm0 2.8h6.8V47h-6.8Z',
        fillOpacity: 0.62,
        fillRule: 'evenodd',
      },
    ],
  },
  torch: {
    paths: [
      {
        d: 'M25 1c1 7 9 9 9 16.5C34 23 29.5 26 24 26s-10-3-10-8.5c0-3.5 2-5.5 3.5-8 1 2 1.5 3 3 3.5C20 8 22 4 25 1',
        fill: '#d9692f',
        fillRule: 'evenodd',
      },
      {
        d: 'M24.5 13c1.5 3 4.5 4.5 4.5 8 0 3-2.5 4.5-5 4.5s-5-1.5-5-4c0-3.5 4-4.5 5.5-8.5',
        fill: '#fff1cf',
        fillRule: 'evenodd',
      },
      {
        d: 'M16.5 27h15l-1.2 4.5H17.7Zm2 6h11l-.6 2.5h-9.8Zm1.5 4h8l-2 10h-4Z',
        fillRule: 'evenodd',
      },
    ],
  },
  tree: {
    paths: [
      { d: 'M22.5 30h3l1 14h-5Z', fillOpacity: 0.7, fillRule: 'evenodd' },
      {
        d: 'M11 33a8 8 0 0 1-2-15.5A9 9 0 0 1 18 9a9 9 0 0 1 15 1.5 8 8 0 0 1 7 8A7.5 7.5 0 0 1 37 33Z',
        fillRule: 'evenodd',
      },
    ],
  },
  waterLily: {
    paths: [
      {
        d: 'm24 38 9 6c12-2 15-11 3-13H12c-14 3-6 14 12 13.5Z',
        fill: '#35674d',
        fillRule: 'evenodd',
      },
      {
        d: 'M24 36C12 37 6 30 5 22c5 0 8 1 10 3-2-5-1-10 0-13 3 2 5 4 6 7q0-7.5 3-12 3 4.5 3 12c1-3 3-5 6-7 1 3 2 8 0 13 2-2 5-3 10-3-1 8-7 15-19 14',
        fill: '#fffbf1',
        fillRule: 'evenodd',
      },
    ],
  },
} satisfies Record<string, Art>;

export type BoardPieceName = keyof typeof boardPieces;
