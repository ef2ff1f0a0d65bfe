import { CommandFailure } from '../command/CommandFailure';
import { CommandProgress } from '../command/CommandProgress';
import { ScreenLayout } from '../layout/ScreenLayout';
import { VehicleIdentity } from './VehicleIdentity';

/** The frame of a screen that acts on a vehicle. While a command is pending, a spinner replaces the form. */
export function TaskLayout({
  title,
  vehicle,
  progress,
  error,
  footer,
  children,
}) {
  return (
    <ScreenLayout title={title} footer={progress ? null : footer}>
      <VehicleIdentity vehicle={vehicle} />
      <CommandFailure error={error} vehicle={vehicle} />
      {progress ? <CommandProgress {...progress} /> : children}
    </ScreenLayout>
  );
}
