import { serialSchema } from '@badlo/domain/schemas/roadside';
import { searchVehicles } from '@badlo/domain/search';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { isRefusal } from '../api/requestError';
import { useLazyGetBatteryQuery } from '../services/batteries';
import {
  selectCachedVehicles,
  useLazySearchVehiclesQuery,
} from '../services/vehicles';
import { selectIsOnline } from '../store/slices/connectivity';
import { useTask } from './useTask';

/**
 * Returns `search(query)`, which resolves to `{ matches, battery, isFromCache }`.
 * `battery` is set when the query is the serial of a battery in no vehicle.
 */
function useSearchRequest() {
  const isOnline = useSelector(selectIsOnline);
  const cachedVehicles = useSelector(selectCachedVehicles);
  const [fetchMatches] = useLazySearchVehiclesQuery();
  const [fetchBattery] = useLazyGetBatteryQuery();

  async function findBattery(query) {
    if (!serialSchema.isValidSync({ serial: query })) return null;
    const { data, error } = await fetchBattery(
      serialSchema.cast({ serial: query }).serial,
    );
    if (error && !isRefusal(error)) throw error;
    return error ? null : data;
  }

  return async function search(query) {
    const searchCache = () => ({
      matches: searchVehicles(cachedVehicles, query),
      isFromCache: true,
    });
    if (!isOnline) return searchCache();
    try {
      const { items } = await fetchMatches(query).unwrap();
      return {
        matches: items,
        battery: items.length === 0 ? await findBattery(query) : null,
      };
    } catch (error) {
      if (isRefusal(error)) throw error;
      return searchCache();
    }
  };
}

/** The cache may hold only one of several riders with the same last four digits. */
function isCertainMatch({ matches, isFromCache }) {
  return (
    matches.length === 1 &&
    !(
      isFromCache &&
      ['phone', 'registration_suffix'].includes(matches[0].matchedBy)
    )
  );
}

/** The state of a search bar. A single match goes straight to `onVehicle` or `onBattery`. */
export function useVehicleSearch({ onVehicle, onBattery }) {
  const search = useSearchRequest();
  const { runTask, clearError, isRunning, error } = useTask();
  const [text, setText] = useState('');
  const [result, setResult] = useState(null);

  function changeText(newText) {
    setText(newText);
    setResult(null);
    clearError();
  }

  async function submitQuery(query) {
    if (!query.trim()) return;
    Keyboard.dismiss();
    changeText(query);
    await runTask(async () => {
      const newResult = await search(query);
      if (isCertainMatch(newResult)) {
        setText('');
        onVehicle(newResult.matches[0]);
      } else if (newResult.battery && onBattery) {
        setText('');
        onBattery(newResult.battery);
      } else {
        setResult(newResult);
      }
    });
  }

  return {
    text,
    result,
    error,
    changeText,
    submitQuery,
    isSearching: isRunning,
    isIdle: !isRunning && !result && !error,
    selectVehicle: onVehicle,
  };
}
