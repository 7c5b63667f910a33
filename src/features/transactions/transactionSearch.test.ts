import { buildTransaction } from '../../../dev/in-memory-api/routes/transactions';
import searchTable from '../../../server/tests/shared_cases/transaction_search.json';
import { matchesSearch } from './transactionSearch';
import type { Transaction } from './types';

const EMPTY_FIELDS = {
  localAmount: null,
  localCurrency: null,
  merchantName: null,
  merchantCity: null,
  merchantCountry: null,
  category: null,
};

test.each(searchTable.cases)(
  'a stored row matches "$search" as on the server',
  ({ search, expectedLabels }) => {
    const matches = searchTable.rows.filter((row) =>
      matchesSearch(
        buildTransaction({ ...EMPTY_FIELDS, ...row } as Partial<Transaction>),
        search
      )
    );

    expect(matches.map(({ label }) => label)).toEqual(expectedLabels);
  }
);
