import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useLogbookStore } from '../../../store/logbookStore';

export interface Query<Data> {
  /** The last result, kept during a later read and after its failure. Undefined before the first. */
  data: Data | undefined;
  hasFailed: boolean;
  retryQuery(): void;
}

interface QueryResult<Data> {
  request?: object;
  data?: Data;
  hasFailed: boolean;
}

/** Calls `readData` again when it or `revision` changes, but only while the screen is focused. */
export function useFocusedQuery<Data>(
  readData: () => Promise<Data>,
  revision = 0,
): Query<Data> {
  const isFocused = useIsFocused();
  const request = useMemo(() => ({ readData, revision }), [readData, revision]);
  const [result, setResult] = useState<QueryResult<Data>>({ hasFailed: false });
  const isOutdated = result.request !== request;

  useEffect(() => {
    if (!isFocused || !isOutdated) {
      return;
    }
    let isCancelled = false;
    function storeResult(changes: QueryResult<Data>) {
      if (!isCancelled) {
        setResult(previous => ({ ...previous, ...changes, request }));
      }
    }
    request.readData().then(
      data => storeResult({ data, hasFailed: false }),
      () => storeResult({ hasFailed: true }),
    );
    return () => {
      isCancelled = true;
    };
  }, [isFocused, isOutdated, request]);

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    retryQuery: () => setResult(({ data }) => ({ data, hasFailed: false })),
  };
}

/** A query that follows changes to the logbook. */
export function useLogbookQuery<Data>(
  readData: () => Promise<Data>,
): Query<Data> {
  const revision = useFocusedStore(useLogbookStore, state => state.revision);
  return useFocusedQuery(readData, revision);
}
