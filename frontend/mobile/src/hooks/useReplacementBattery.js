import { findReplacementProblem } from '@badlo/domain/commandRules';
import { serialSchema } from '@badlo/domain/schemas/roadside';
import { useCheckReplacementMutation } from '../services/batteries';
import { useScanner } from './useScanner';
import { useSchemaForm } from './useSchemaForm';

/** The battery that the agent scans or types in order to issue it, and what is wrong with it. */
export function useReplacementBattery() {
  const form = useSchemaForm(serialSchema, { serial: '' });
  const [fetchBattery, { data: battery, error, isLoading, reset }] =
    useCheckReplacementMutation();
  const checkSerial = form.handleSubmit(({ serial }) => fetchBattery(serial));
  const openScanner = useScanner('battery', code => {
    reset();
    form.setValue('serial', code);
    checkSerial();
  });

  return {
    control: form.control,
    battery,
    problem: error ?? (battery && findReplacementProblem(battery)),
    isChecking: isLoading,
    checkSerial,
    openScanner,
    clearBattery: reset,
  };
}
