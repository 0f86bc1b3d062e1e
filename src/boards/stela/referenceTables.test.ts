import { EMPTY } from '../../engine/model';
import { listReferenceTables } from './referenceTables';

const DATES = [{ sign: 6, lord: 3 }];

it("gives the k'in of each surviving sign", () => {
  const [signTable] = listReferenceTables(DATES, [1, 2, EMPTY, EMPTY], 0);

  expect(signTable.columns).toMatchObject([{ heading: 'Manik’', digits: [7], isActive: true }]);
});

it("marks the winals of the date's Lord once its k'in is known", () => {
  const [, lordTable] = listReferenceTables(DATES, [1, 2, EMPTY, 7], 0);

  expect(lordTable.columns.filter(({ isActive }) => isActive)).toMatchObject([{ digits: [7, 16] }]);
});

it("pairs winals with k'ins while the k'in is unknown", () => {
  const [, lordTable] = listReferenceTables(DATES, [1, 2, EMPTY, EMPTY], 0);

  expect(lordTable.columns[7]).toMatchObject({ heading: '7·16', digits: [7, 16] });
});
